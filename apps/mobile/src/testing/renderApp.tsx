import type { PropertyResponse } from '@roostdesk/contracts';
import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { Linking, View } from 'react-native';

import { AppRoot } from '@/root/AppRoot';
import type { Services } from '@/services/types';
import { createPreferencesStore } from '@/session/preferencesStore';
import { createSessionStore, type Session } from '@/session/sessionStore';

import { createPage, installFakeApi, type RouteStubs } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { buildProperty, buildSession } from './fixtures/account';

interface RenderAppOptions {
  path?: string;
  routes?: RouteStubs;
  /** Null starts signed out. */
  session?: Session | null;
  properties?: PropertyResponse[];
  /** A property id or 'all'. The first property by default, and null for no selection. */
  selection?: string | null;
  /** Pass the services of an earlier render to simulate a restart. */
  services?: Services;
  isOnline?: boolean;
}

/** Renders the whole app at `path`, with fake device services and stubbed HTTP. */
export async function renderApp(options: RenderAppOptions = {}) {
  const {
    path = '/',
    session = buildSession(),
    properties = [buildProperty()],
    services = createFakeServices(),
  } = options;
  const { selection = properties[0]?.id, isOnline = true } = options;
  const api = installFakeApi({ 'GET /properties': createPage(properties), ...options.routes });

  if (session) {
    createSessionStore(services.secureStorage).getState().startSession(session);
    createPreferencesStore(services.keyValueStorage)
      .getState()
      .selectProperty(session.user.id, selection ?? undefined);
  }
  onlineManager.setOnline(isOnline);
  stubLaunchUrl(`roostdesk:/${path}`);
  // A dropdown opens only once it knows its position.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((callback) => callback(16, 100, 300, 48));

  await renderAsync(<AppRoot services={services} />);
  return { api, services };
}

/** The router reads the launch URL from React Native on Android, and from expo-linking on iOS. */
function stubLaunchUrl(url: string): void {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(url);
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}
