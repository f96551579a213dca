import { isRefusal, type ApiFailure } from '@/api/errors';

import type { OutboxEntity, OutboxItem } from './outboxTypes';

const MAX_INTERNAL_ERROR_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A suspended item is not sent again until the user edits or retries it. */
export function isSuspended(item: OutboxItem): boolean {
  return item.status !== 'pending';
}

export function isPermanentlyRejected(item: OutboxItem, entity: OutboxEntity): boolean {
  const { permanentErrorCodes = [] } = entity;
  return permanentErrorCodes.some((code) => code === item.lastError?.code);
}

/** Returns the pending items that share no record with an earlier item that cannot be sent. */
export function listSendableItems(items: OutboxItem[]): OutboxItem[] {
  const sendableItems: OutboxItem[] = [];
  const blockedRecordIds = new Set<string>();
  for (const item of items) {
    if (isSuspended(item) || item.recordIds.some((recordId) => blockedRecordIds.has(recordId))) {
      item.recordIds.forEach((recordId) => blockedRecordIds.add(recordId));
    } else {
      sendableItems.push(item);
    }
  }
  return sendableItems;
}

export function applyFailure(item: OutboxItem, failure: ApiFailure): OutboxItem {
  const attemptedItem = { ...item, attempts: item.attempts + 1, lastError: failure };
  // A 401 is about the session. The item stays pending for the user's next sign-in.
  if (failure.status === 401) {
    return attemptedItem;
  }
  // Only the API's own refusal proves that no earlier attempt was applied. A proxy's 4xx must keep
  // the idempotency key, which editing a rejected item would replace.
  if (isRefusal(failure) && failure.code !== 'unexpected') {
    return { ...attemptedItem, status: 'rejected' };
  }
  const isDeviceError = failure.status === null && failure.code === 'unexpected';
  if (failure.status === 500 || isRefusal(failure) || isDeviceError) {
    const internalErrorCount = item.internalErrorCount + 1;
    const status = internalErrorCount >= MAX_INTERNAL_ERROR_COUNT ? 'failed' : 'pending';
    return { ...attemptedItem, internalErrorCount, status };
  }
  return attemptedItem;
}

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}
