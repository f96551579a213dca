import type { PaymentCreate } from '@roostdesk/contracts';

import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxItems } from '@/offline/useOutbox';

import { paymentEntity, type PaymentPayload } from '../paymentEntity';

export function useQueuedPayments(bookingId: string): OutboxItem<PaymentPayload>[] {
  return useOutboxItems(paymentEntity).filter(
    ({ payload }) => payload.payer.bookingId === bookingId,
  );
}

/** The booking's payments that wait in the outbox and have not been rejected. */
export function usePendingPayments(bookingId: string): PaymentCreate[] {
  return useQueuedPayments(bookingId)
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ payload }) => payload.payments);
}
