/** In-memory replacements for `expo-secure-store` and `expo-sqlite/kv-store`, for `jest.mock`. */
const values = new Map<string, string>();

export function clearNativeStorage(): void {
  values.clear();
}

export const secureStoreModule = {
  getItem: (key: string) => values.get(`keychain/${key}`) ?? null,
  setItem: (key: string, value: string) => void values.set(`keychain/${key}`, value),
};

class SQLiteStorage {
  constructor(private readonly databaseName: string) {}

  getItemSync = (key: string) => values.get(`${this.databaseName}/${key}`) ?? null;
  setItemSync = (key: string, value: string) =>
    void values.set(`${this.databaseName}/${key}`, value);
  removeItemSync = (key: string) => values.delete(`${this.databaseName}/${key}`);
  getItem = async (key: string) => this.getItemSync(key);
  setItem = async (key: string, value: string) => this.setItemSync(key, value);
  removeItem = async (key: string) => void this.removeItemSync(key);
}

export const keyValueStoreModule = { SQLiteStorage };
