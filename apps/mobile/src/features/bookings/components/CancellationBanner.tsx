import type { BookingResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { formatDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { formatPaise, toPaise } from '@/utils/money';

export function CancellationBanner({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();

  if (!booking.cancelledAt) {
    return null;
  }
  const refundPaise = toPaise(booking.cancellationRefund ?? '0');
  const message = t(refundPaise > 0 ? 'cancellations.summaryWithRefund' : 'cancellations.summary', {
    date: formatDate(toIndiaDate(booking.cancelledAt)),
    amount: formatPaise(refundPaise),
    reason: booking.cancellationReason,
  });
  return <Banner tone="neutral" icon="close-circle-outline" message={message} />;
}
