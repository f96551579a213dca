import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from '../types';

/** iOS can prewarm the app while the phone is locked. The token never moves to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key) || null,
  setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
  // SecureStore deletes only asynchronously, which could remove a value that is set afterwards.
  removeItem: (key) => SecureStore.setItem(key, '', KEYCHAIN_OPTIONS),
};

const stateDatabase = new SQLiteStorage('roostdesk-state');

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => stateDatabase.getItemSync(key),
  setItem: (key, value) => stateDatabase.setItemSync(key, value),
  removeItem: (key) => void stateDatabase.removeItemSync(key),
};

/** A separate database, so that a long cache write never blocks an outbox write. */
export const cacheStorage = new SQLiteStorage('roostdesk-cache');
