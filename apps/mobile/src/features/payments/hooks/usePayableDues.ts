import type { DueResponse, PaymentCreate } from '@roostdesk/contracts';

import { getPayableDues, type PayableDue } from '../paymentAllocation';
import { useQueuedPayments } from './useQueuedPayments';

/** The booking's payments that wait in the outbox and have not been rejected. */
export function usePendingPayments(bookingId: string): PaymentCreate[] {
  return useQueuedPayments(bookingId)
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ payload }) => payload.payments);
}

/** The booking's part of `unpaidDues`, less its pending payments. */
export function usePayableDues(bookingId: string, unpaidDues: DueResponse[]): PayableDue[] {
  return getPayableDues(
    unpaidDues.filter((due) => due.bookingId === bookingId),
    usePendingPayments(bookingId),
  );
}
