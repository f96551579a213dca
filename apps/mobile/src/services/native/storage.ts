import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from '../types';

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key),
  setItem: (key, value) => SecureStore.setItem(key, value),
  removeItem: (key) => void SecureStore.deleteItemAsync(key),
};

const stateDatabase = new SQLiteStorage('roostdesk-state');

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => stateDatabase.getItemSync(key),
  setItem: (key, value) => stateDatabase.setItemSync(key, value),
  removeItem: (key) => void stateDatabase.removeItemSync(key),
};

/** A separate database, so that a long cache write never blocks an outbox write. */
export const cacheStorage = new SQLiteStorage('roostdesk-cache');
