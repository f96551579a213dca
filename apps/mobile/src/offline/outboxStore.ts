import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { ApiFailure } from '@/api/errors';

import { applyFailure } from './outboxPolicy';
import type { OutboxStorage } from './outboxStorage';
import type { OutboxEntity, OutboxItem } from './outboxTypes';

export interface OutboxActions {
  enqueueItem<TPayload>(entity: OutboxEntity<TPayload>, payload: TPayload): void;
  /** Replaces a rejected item's draft. It keeps its queue position and gets a new idempotency key. */
  replaceItem<TPayload>(itemId: string, entity: OutboxEntity<TPayload>, payload: TPayload): void;
  retryItem(itemId: string): void;
  removeItem(itemId: string): void;
  recordFailure(itemId: string, failure: ApiFailure): void;
}

export type OutboxStore = StoreApi<OutboxActions & { items: OutboxItem[] }>;

function createDraft<TPayload>(
  entity: OutboxEntity<TPayload>,
  payload: TPayload,
): Omit<OutboxItem, 'id' | 'createdAt'> {
  return {
    entity: entity.name,
    payload,
    recordIds: entity.getRecordIds(payload),
    photo: entity.getPhoto?.(payload),
    idempotencyKey: randomUUID(),
    status: 'pending',
    attempts: 0,
    internalErrorCount: 0,
    lastError: null,
  };
}

export function createOutboxStore(storage: OutboxStorage): OutboxStore {
  return createStore((set, get) => {
    // The disk write comes first: if it throws, no screen shows the change as saved.
    function saveItems(items: OutboxItem[]): void {
      storage.writeItems(items);
      set({ items });
    }

    function updateItem(itemId: string, getUpdatedItem: (item: OutboxItem) => OutboxItem): void {
      saveItems(get().items.map((item) => (item.id === itemId ? getUpdatedItem(item) : item)));
    }

    return {
      items: storage.readItems(),
      enqueueItem: (entity, payload) =>
        saveItems([
          ...get().items,
          {
            id: randomUUID(),
            createdAt: new Date().toISOString(),
            ...createDraft(entity, payload),
          },
        ]),
      replaceItem: (itemId, entity, payload) =>
        updateItem(itemId, (item) => ({ ...item, ...createDraft(entity, payload) })),
      retryItem: (itemId) =>
        updateItem(itemId, (item) => ({
          ...item,
          status: 'pending',
          attempts: 0,
          internalErrorCount: 0,
        })),
      removeItem: (itemId) => saveItems(get().items.filter((item) => item.id !== itemId)),
      recordFailure: (itemId, failure) => updateItem(itemId, (item) => applyFailure(item, failure)),
    };
  });
}
