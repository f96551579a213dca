import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { useQueuedPayments } from '@/features/payments/hooks/useQueuedPayments';
import { sumPayments } from '@/features/payments/paymentEntity';
import { formatPaise } from '@/utils/money';

/** Warns of each payment by the tenant that the server's balance does not include. */
export function UnsentPaymentWarnings({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();

  return useQueuedPayments(bookingId).map(({ id, status, payload }) => {
    const amount = formatPaise(sumPayments(payload.payments));
    return status === 'rejected' ? (
      <Banner key={id} tone="danger" message={t('reminders.rejectedPayment', { amount })} />
    ) : (
      <Banner
        key={id}
        tone="warning"
        icon="cloud-upload-outline"
        message={t('reminders.pendingPayment', { amount })}
      />
    );
  });
}
