import type { AuditEventResponse, PaymentMode } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';
import type { Tone } from '@/design-system';
import { formatAmount } from '@/utils/money';

interface HistoryDescription {
  title: string;
  icon: IconName;
  tone?: Tone;
}

export function describeHistoryEvent({ action, details }: AuditEventResponse): HistoryDescription {
  const amount = details.amount && formatAmount(details.amount);

  switch (action) {
    case 'booking_created':
      return {
        icon: 'calendar-outline',
        title: t(details.source === 'online' ? 'history.bookedOnline' : 'history.booked'),
      };
    case 'booking_checked_in':
      return { icon: 'enter-outline', title: t('history.checkedIn') };
    case 'charge_added':
      return {
        icon: 'receipt-outline',
        tone: 'warning',
        title: t('history.chargeAdded', { amount, description: details.description }),
      };
    case 'payment_recorded':
      return {
        icon: 'cash-outline',
        tone: 'success',
        title: t(`history.payments.${details.mode as PaymentMode}`, { amount }),
      };
    default:
      return {
        icon: 'create-outline',
        title: details.rent
          ? t('history.rentChanged', { amount: formatAmount(details.rent) })
          : t('history.updated'),
      };
  }
}
