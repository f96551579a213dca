import type { DueResponse } from '@roostdesk/contracts';

import { getPayableDues, type PayableDue } from '../paymentAllocation';
import { useQueuedPayments } from './useQueuedPayments';

/** The booking's part of `unpaidDues`, less the payments that wait in the outbox. */
export function usePayableDues(bookingId: string, unpaidDues: DueResponse[]): PayableDue[] {
  const pendingPayments = useQueuedPayments(bookingId)
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ payload }) => payload.payments);
  return getPayableDues(
    unpaidDues.filter((due) => due.bookingId === bookingId),
    pendingPayments,
  );
}
