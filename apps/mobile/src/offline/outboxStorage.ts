import type { KeyValueStorage } from '@/services/types';

import type { OutboxItem } from './outboxTypes';

const FORMAT_VERSION = 1;

interface StoredOutbox {
  version: number;
  items: OutboxItem[];
}

export interface OutboxStorage {
  readItems(): OutboxItem[];
  writeItems(items: OutboxItem[]): void;
}

export function createOutboxStorage(storage: KeyValueStorage, userId: string): OutboxStorage {
  const key = `outbox:${userId}`;
  return {
    readItems() {
      const json = storage.getItem(key);
      return json === null ? [] : (JSON.parse(json) as StoredOutbox).items;
    },
    writeItems(items) {
      storage.setItem(
        key,
        JSON.stringify({ version: FORMAT_VERSION, items } satisfies StoredOutbox),
      );
    },
  };
}
