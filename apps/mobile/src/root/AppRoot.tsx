import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { useState } from 'react';

import { connectQueryManagers } from '@/api/connectivity';
import { configureHttpClient } from '@/api/httpClient';
import { initializeI18n } from '@/i18n/initializeI18n';
import { resolveLanguage } from '@/i18n/languages';
import { deleteStoredCache } from '@/offline/cachePersistence';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { isTokenExpired } from '@/session/accessToken';
import { createPreferencesStore } from '@/session/preferencesStore';
import { createSessionStore } from '@/session/sessionStore';
import { StoresContext, type Stores } from '@/session/stores';

import { routeContext } from './routeContext';

function initializeApp(services: Services): Stores {
  const sessionStore = createSessionStore(services.secureStorage);
  const preferencesStore = createPreferencesStore(services.keyValueStorage);
  const { session, expireSession } = sessionStore.getState();
  if (session && isTokenExpired(session.accessToken)) {
    expireSession();
  }
  if (!sessionStore.getState().session) {
    // The session expired while the app was closed, or the app ended during a sign-out.
    void deleteStoredCache(services.cacheStorage);
    void services.photos.clearDownloads();
  }
  initializeI18n(resolveLanguage(preferencesStore.getState().language, getLocales()));
  configureHttpClient(services.apiBaseUrl, sessionStore);
  connectQueryManagers(services);
  return { sessionStore, preferencesStore };
}

export function AppRoot({ services }: { services: Services }) {
  const [stores] = useState(() => initializeApp(services));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ExpoRoot context={routeContext} />
      </StoresContext>
    </ServicesContext>
  );
}
