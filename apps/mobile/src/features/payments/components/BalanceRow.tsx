import type { BalanceResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/display/Avatar';
import { Badge } from '@/components/display/Badge';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { formatReminderDate } from '@/features/reminders/reminderMessage';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';
import { formatShortDate } from '@/utils/dateFormat';
import { countDaysBetween, getToday } from '@/utils/dates';
import { formatAmount, toPaise } from '@/utils/money';
import { joinDetails, joinLines } from '@/utils/text';

import { formatDueList } from '../dueDisplay';
import { useQueuedPayments } from '../hooks/useQueuedPayments';

interface BalanceRowProps {
  balance: BalanceResponse;
  /** Leaves out dues that are not late yet, so that the rows add up to the overdue total. */
  isOverdueOnly: boolean;
  onPress(): void;
}

export function BalanceRow({ balance, isOverdueOnly, onPress }: BalanceRowProps) {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const amount = isOverdueOnly ? balance.overdueAmount : balance.outstandingAmount;
  const dues = balance.unpaidDues.filter(({ dueDate }) => !isOverdueOnly || dueDate < getToday());
  const location =
    balance.bookingStatus === 'exited' ? t('payments.formerTenant') : formatBedCode(balance);
  const reminder =
    dues.length > 0 && balance.reminderOpenedAt && formatReminderDate(balance.reminderOpenedAt);

  return (
    <ListRow
      title={balance.tenantName}
      subtitle={joinLines(
        isAllProperties && balance.propertyName,
        joinDetails(location, formatDueList(dues)),
        reminder,
      )}
      leading={<Avatar name={balance.tenantName} />}
      trailing={
        <>
          {toPaise(amount) > 0 && <Text variant="bodyStrong">{formatAmount(amount)}</Text>}
          <BalanceBadge balance={balance} />
        </>
      }
      onPress={onPress}
    />
  );
}

function BalanceBadge({ balance: { bookingId, oldestDueDate } }: { balance: BalanceResponse }) {
  const { t } = useTranslation();
  const queuedItems = useQueuedPayments(bookingId);

  if (queuedItems.length > 0) {
    return <OutboxBadge items={queuedItems} />;
  }
  if (!oldestDueDate) {
    return <Badge tone="success" label={t('payments.statuses.paid')} />;
  }
  const lateDayCount = countDaysBetween(oldestDueDate, getToday());
  if (lateDayCount > 0) {
    return <Badge tone="danger" label={t('payments.daysLate', { count: lateDayCount })} />;
  }
  return (
    <Badge
      tone="info"
      label={
        lateDayCount === 0
          ? t('payments.dueToday')
          : t('payments.dueBadge', { date: formatShortDate(oldestDueDate) })
      }
    />
  );
}
