import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { stubDialogSelection } from '@/testing/nativeModules/dateDialogs';
import { fillField, pressButton } from '@/testing/userActions';

import type { Account } from '../../support/accounts';
import { readSignInCode } from '../../support/inbox';

/** Runs the production entry point, and returns the component that it registers. */
function loadRootComponent(): ComponentType {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../apps/mobile/index');
  // Expo registers an error screen first.
  const getComponent = registerComponent.mock.lastCall?.[1];
  if (!getComponent) {
    throw new Error('index.tsx registered no component');
  }
  return getComponent();
}

const RootComponent = loadRootComponent();

/** Launches a fresh installation, signs in with the mailed code and selects the property. */
export async function launchAppAs({ user }: Account): Promise<void> {
  await renderAsync(<RootComponent />);
  await fillField('E-mail', user.email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await waitFor(() => readSignInCode(user.email)));
  await pressButton(/Maple House/);
}

export async function pickDateInDialogs(fieldLabel: string, wallTime: string): Promise<void> {
  stubDialogSelection(wallTime);
  await pressButton(new RegExp(`^${fieldLabel}: `));
}
