import { createSessionStore } from '@/session/sessionStore';
import { buildSession } from '@/testing/fixtures/account';
import { clearNativeStorage, secureStoreModule } from '@/testing/nativeModules/storage';

import { cacheStorage, keyValueStorage, secureStorage } from './storage';

jest.mock(
  'expo-secure-store',
  () => jest.requireActual('@/testing/nativeModules/storage').secureStoreModule,
);
jest.mock(
  'expo-sqlite/kv-store',
  () => jest.requireActual('@/testing/nativeModules/storage').keyValueStoreModule,
);

function restoreSessionState() {
  return createSessionStore(secureStorage).getState();
}

beforeEach(clearNativeStorage);

it('restores a session after a restart', () => {
  restoreSessionState().startSession(buildSession());

  expect(restoreSessionState().session).toEqual(buildSession());
});

it('has removed the token when sign-out returns', () => {
  restoreSessionState().startSession(buildSession());

  restoreSessionState().endSession();

  expect(secureStoreModule.getItem('session')).not.toContain(buildSession().accessToken);
});

it.each([
  ['secureStorage', secureStorage],
  ['keyValueStorage', keyValueStorage],
])('removes a value from %s synchronously', (_name, storage) => {
  storage.setItem('key', 'value');

  storage.removeItem('key');

  expect(storage.getItem('key')).toBeNull();
});

it('keeps the cache and the outbox in separate databases', async () => {
  keyValueStorage.setItem('key', 'outbox');

  await cacheStorage.setItem('key', 'cache');

  expect(keyValueStorage.getItem('key')).toBe('outbox');
});
