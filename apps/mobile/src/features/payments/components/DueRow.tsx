import type { DueResponse, DueStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { ListRow } from '@/components/lists/ListRow';
import type { Tone } from '@/design-system';
import { formatShortDate } from '@/utils/dateFormat';
import { formatAmount, toPaise } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatDueName } from '../dueDisplay';

const STATUS_TONES: Record<DueStatus, Tone> = {
  open: 'info',
  partial: 'warning',
  paid: 'success',
  waived: 'neutral',
};

export function DueRow({ due, onPress }: { due: DueResponse; onPress(): void }) {
  const { t } = useTranslation();
  const amount = formatAmount(due.amount);
  const subtitle = joinDetails(
    due.status !== 'paid' && toPaise(due.paidAmount) > 0
      ? t('payments.partlyPaid', { paid: formatAmount(due.paidAmount), amount })
      : amount,
    toPaise(due.waivedAmount) > 0 &&
      t('payments.waivedAmount', { amount: formatAmount(due.waivedAmount) }),
    t('payments.dueOn', { date: formatShortDate(due.dueDate) }),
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
