import { isRefusal, type ApiFailure } from '@/api/errors';

import type { OutboxItem } from './outboxTypes';

const MAX_INTERNAL_ERROR_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export function isSetAside(item: OutboxItem): boolean {
  return item.status !== 'pending';
}

/** Returns the oldest pending item that shares no record with an earlier item that cannot be sent. */
export function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  const blockedRecordIds = new Set<string>();
  for (const item of items) {
    if (!isSetAside(item) && !item.recordIds.some((recordId) => blockedRecordIds.has(recordId))) {
      return item;
    }
    item.recordIds.forEach((recordId) => blockedRecordIds.add(recordId));
  }
  return undefined;
}

export function applyFailure(item: OutboxItem, failure: ApiFailure): OutboxItem {
  const attemptedItem = { ...item, attempts: item.attempts + 1, lastError: failure };
  // A 401 is about the session. The item stays pending for the user's next sign-in.
  if (isRefusal(failure) && failure.status !== 401) {
    return { ...attemptedItem, status: 'rejected' };
  }
  const isDeviceError = failure.status === null && failure.code === 'unexpected';
  if (failure.status === 500 || isDeviceError) {
    const internalErrorCount = item.internalErrorCount + 1;
    const status = internalErrorCount >= MAX_INTERNAL_ERROR_COUNT ? 'failed' : 'pending';
    return { ...attemptedItem, internalErrorCount, status };
  }
  return attemptedItem;
}

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}
