import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoPaging } from '@/api/useAutoPaging';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { StateMessage } from '@/components/states/StateMessage';
import { filterBalances } from '@/features/payments/balanceFilters';
import { useBalancesQuery } from '@/features/payments/hooks/dueQueries';
import { useScope } from '@/session/scope';

import { ReminderSheet } from './ReminderSheet';

/** Steps through the overdue tenants, oldest debt first. One who pays meanwhile is left out. */
export function RemindAllSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const balancesQuery = useBalancesQuery(useScope().propertyId, 'overdue');
  const { data: balances, hasNextPage } = balancesQuery;
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  const [openedCount, setOpenedCount] = useState(0);

  const remainingBalances = filterBalances(balances ?? [], 'overdue').filter(
    ({ bookingId }) => !visitedIds.includes(bookingId),
  );
  const [recipient] = remainingBalances;
  useAutoPaging(balancesQuery, !recipient);

  if (recipient) {
    const showNextRecipient = () => setVisitedIds([...visitedIds, recipient.bookingId]);
    return (
      <ReminderSheet
        key={recipient.bookingId}
        recipient={recipient}
        title={t(hasNextPage ? 'reminders.step' : 'reminders.stepOfTotal', {
          number: visitedIds.length + 1,
          total: visitedIds.length + remainingBalances.length,
        })}
        onOpened={() => {
          setOpenedCount(openedCount + 1);
          showNextRecipient();
        }}
        onSkip={showNextRecipient}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('reminders.remindAll')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {balances && !hasNextPage ? (
        <StateMessage
          isCompact
          icon="checkmark-done"
          tone="success"
          title={t(visitedIds.length > 0 ? 'reminders.finishedTitle' : 'payments.settled.overdue')}
          message={
            visitedIds.length > 0
              ? t('reminders.finishedMessage', { count: openedCount })
              : t('payments.settled.message')
          }
        />
      ) : (
        <QueryPlaceholder query={balancesQuery} errorTitle={t('payments.loadFailed')} isInline />
      )}
    </Sheet>
  );
}
