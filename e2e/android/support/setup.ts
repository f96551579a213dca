import '@/testing/nativeModules/dateDialogs';

import { clearNativeStorage } from '@/testing/nativeModules/storage';

import { installNetworking, setNetworkConnected, waitForConnectionsToClose } from './networking';

jest.mock(
  'expo-secure-store',
  () => jest.requireActual('@/testing/nativeModules/storage').secureStoreModule,
);
jest.mock(
  'expo-sqlite/kv-store',
  () => jest.requireActual('@/testing/nativeModules/storage').keyValueStoreModule,
);
jest.mock('expo-image-picker', () => jest.requireActual('./camera').imagePickerModule);
jest.mock('expo-image-manipulator', () => jest.requireActual('./camera').imageManipulatorModule);
// A release build embeds the evaluated app.config.ts in this native module.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../../apps/mobile/app.config').default;
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig, executionEnvironment: 'bare' },
  };
});

installNetworking();

beforeEach(() => {
  clearNativeStorage();
  setNetworkConnected(true);
});
afterAll(async () => {
  // NetInfo keeps a probe timer for as long as there is a connection.
  setNetworkConnected(false);
  await waitForConnectionsToClose();
});
