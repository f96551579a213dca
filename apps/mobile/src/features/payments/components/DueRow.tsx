import type { DueResponse, DueStatus, PaymentResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { ListRow } from '@/components/lists/ListRow';
import type { Tone } from '@/design-system';
import { formatShortDate } from '@/utils/dateFormat';
import { formatAmount, toPaise } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatDueName } from '../dueDisplay';
import { formatModeAndDate } from '../paymentDisplay';

const STATUS_TONES: Record<DueStatus, Tone> = {
  open: 'info',
  partial: 'warning',
  paid: 'success',
  waived: 'neutral',
};

interface DueRowProps {
  due: DueResponse;
  /** The booking's payments, latest first. */
  payments: PaymentResponse[];
  onPress(): void;
}

export function DueRow({ due, payments, onPress }: DueRowProps) {
  const { t } = useTranslation();
  const amount = formatAmount(due.amount);
  const lastPayment = payments.find(({ dueId, voidedAt }) => dueId === due.id && !voidedAt);
  const isPartlyWaived = toPaise(due.waivedAmount) > 0 && due.waivedAmount !== due.amount;
  const subtitle = joinDetails(
    due.status !== 'paid' && toPaise(due.paidAmount) > 0
      ? t('payments.partlyPaid', { paid: formatAmount(due.paidAmount), amount })
      : amount,
    isPartlyWaived && t('payments.waivedAmount', { amount: formatAmount(due.waivedAmount) }),
    due.status === 'paid' && lastPayment
      ? formatModeAndDate(lastPayment)
      : t('payments.dueOn', { date: formatShortDate(due.dueDate) }),
  );
  const showsStatus = !due.isOverdue || due.status === 'partial';

  return (
    <ListRow
      title={formatDueName(due)}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <>
          {showsStatus && (
            <Badge tone={STATUS_TONES[due.status]} label={t(`payments.statuses.${due.status}`)} />
          )}
          {due.isOverdue && <Badge tone="danger" label={t('payments.filters.overdue')} />}
        </>
      }
    />
  );
}
