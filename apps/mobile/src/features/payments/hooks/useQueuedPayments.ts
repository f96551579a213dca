import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxItems } from '@/offline/useOutbox';

import { paymentEntity, type PaymentPayload } from '../paymentEntity';

export function useQueuedPayments(bookingId: string): OutboxItem<PaymentPayload>[] {
  return useOutboxItems(paymentEntity).filter(
    ({ payload }) => payload.payer.bookingId === bookingId,
  );
}
