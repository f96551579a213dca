import { focusManager, onlineManager } from '@tanstack/react-query';

import { normalizeError } from '@/api/errors';

import { findNextItem, getRetryDelayMs } from './outboxPolicy';
import type { OutboxStore } from './outboxStore';
import type { LocalPhoto, OutboxItem } from './outboxTypes';

interface OutboxSenderOptions {
  store: OutboxStore;
  uploadPhoto(photo: LocalPhoto): Promise<void>;
  sendItem(item: OutboxItem): Promise<unknown>;
  /** Refetches what `item` changed. Its Pending badge stays until this resolves. */
  refreshData(item: OutboxItem): Promise<void>;
}

/** Sends the outbox in order, one item at a time. Returns the function that stops it. */
export function startOutboxSender({
  store,
  uploadPhoto,
  sendItem,
  refreshData,
}: OutboxSenderOptions): () => void {
  const acceptedItemIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  function getNextItem(): OutboxItem | undefined {
    return findNextItem(store.getState().items.filter(({ id }) => !acceptedItemIds.has(id)));
  }

  async function removeAfterRefresh(item: OutboxItem): Promise<void> {
    acceptedItemIds.add(item.id);
    await refreshData(item);
    if (!isStopped) {
      store.getState().removeItem(item.id);
      acceptedItemIds.delete(item.id);
    }
  }

  async function sendItemWithPhoto(item: OutboxItem): Promise<void> {
    if (item.photo) {
      await uploadPhoto(item.photo);
    }
    // Another user may have signed in during the upload.
    if (!isStopped) {
      await sendItem(item);
    }
  }

  async function attemptItem(item: OutboxItem): Promise<void> {
    const failure = await sendItemWithPhoto(item).then(() => null, normalizeError);
    // A stopped sender must not write, because a newer store may own the same storage key. The
    // next sender repeats the item, and its idempotency key makes that harmless.
    if (isStopped) {
      return;
    }
    if (!failure) {
      void removeAfterRefresh(item);
      return;
    }
    store.getState().recordFailure(item.id, failure);
    if (getNextItem()?.id === item.id) {
      retryTimer = setTimeout(flushWithoutDelay, getRetryDelayMs(item.attempts + 1));
    } else {
      // The item was set aside, which usually means that the cached data is out of date.
      void refreshData(item);
    }
  }

  async function flushOutbox(): Promise<void> {
    const item = getNextItem();
    if (!item || isStopped || isSending || retryTimer !== undefined || !onlineManager.isOnline()) {
      return;
    }
    isSending = true;
    try {
      await attemptItem(item);
    } finally {
      isSending = false;
    }
    void flushOutbox();
  }

  function flushWithoutDelay(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void flushOutbox();
  }

  const unsubscribeFunctions = [
    store.subscribe(() => void flushOutbox()),
    onlineManager.subscribe(flushWithoutDelay),
    focusManager.subscribe(flushWithoutDelay),
  ];
  void flushOutbox();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
