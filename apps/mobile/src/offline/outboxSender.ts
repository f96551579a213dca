import { focusManager, onlineManager } from '@tanstack/react-query';

import { normalizeError, type ApiFailure } from '@/api/errors';
import type { CrashReportService } from '@/services/types';

import { getRetryDelayMs, isSuspended, listSendableItems } from './outboxPolicy';
import type { OutboxStore } from './outboxStore';
import type { LocalPhoto, OutboxItem } from './outboxTypes';

interface OutboxSenderOptions {
  store: OutboxStore;
  crashReports: CrashReportService;
  uploadPhoto(photo: LocalPhoto): Promise<void>;
  sendItem(item: OutboxItem): Promise<unknown>;
  /** Refetches what `item` changed. Its Pending badge stays until this resolves. */
  refreshData(item: OutboxItem): Promise<void>;
}

/** Sends the outbox in order, one item at a time. Returns the function that stops it. */
export function startOutboxSender(options: OutboxSenderOptions): () => void {
  const { store, crashReports, uploadPhoto, sendItem, refreshData } = options;
  const acceptedItemIds = new Set<string>();
  /** Accepted items whose refresh waits for the end of the backlog, so that one serves them all. */
  const refreshQueue: OutboxItem[] = [];
  /** The idempotency key of the item whose photo was uploaded last. */
  let uploadedItemKey: string | undefined;
  let backoff: { itemId: string; timer: ReturnType<typeof setTimeout> } | undefined;
  let isSending = false;
  let isStopped = false;

  function getNextItem(): OutboxItem | undefined {
    return listSendableItems(store.getState().items).find(({ id }) => !acceptedItemIds.has(id));
  }

  function scheduleRetry(item: OutboxItem): void {
    clearTimeout(backoff?.timer);
    const timer = setTimeout(flushWithoutDelay, getRetryDelayMs(item.attempts + 1));
    backoff = { itemId: item.id, timer };
  }

  /** The item stays as it is on disk, and its next attempt repeats the write. */
  function handleStorageError(item: OutboxItem, error: unknown): void {
    crashReports.reportError(error);
    scheduleRetry(item);
  }

  async function removeAfterRefresh(item: OutboxItem): Promise<void> {
    try {
      await refreshData(item);
      if (!isStopped) {
        store.getState().removeItem(item.id);
      }
    } catch (error) {
      handleStorageError(item, error);
    }
    acceptedItemIds.delete(item.id);
  }

  function handleFailure(item: OutboxItem, failure: ApiFailure): void {
    store.getState().recordFailure(item.id, failure);
    if (store.getState().items.some((stored) => stored.id === item.id && isSuspended(stored))) {
      crashReports.reportSyncFailure({
        source: item.entity,
        code: failure.code,
        status: failure.status,
      });
      // The server deletes an unattached photo, possibly before the user retries.
      uploadedItemKey = undefined;
      // A refusal usually means that the cached data is out of date.
      void refreshData(item);
    } else {
      scheduleRetry(item);
    }
  }

  async function sendItemWithPhoto(item: OutboxItem): Promise<void> {
    if (item.photo && item.idempotencyKey !== uploadedItemKey) {
      await uploadPhoto(item.photo);
      uploadedItemKey = item.idempotencyKey;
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
    if (failure) {
      handleFailure(item, failure);
    } else {
      acceptedItemIds.add(item.id);
      refreshQueue.push(item);
    }
  }

  async function flushOutbox(): Promise<void> {
    if (isStopped || isSending) {
      return;
    }
    const item = getNextItem();
    if (!item || backoff?.itemId === item.id || !onlineManager.isOnline()) {
      refreshQueue.splice(0).forEach((acceptedItem) => void removeAfterRefresh(acceptedItem));
      return;
    }
    isSending = true;
    await attemptItem(item).catch((error: unknown) => handleStorageError(item, error));
    isSending = false;
    void flushOutbox();
  }

  function flushWithoutDelay(): void {
    clearTimeout(backoff?.timer);
    backoff = undefined;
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
    clearTimeout(backoff?.timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
