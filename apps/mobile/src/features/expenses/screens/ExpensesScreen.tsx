import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';
import { useScope, useScopeName } from '@/session/scope';
import { formatMonth } from '@/utils/dateFormat';
import { getCurrentPeriod } from '@/utils/dates';

import { ExpenseRow } from '../components/ExpenseRow';
import { ExpenseSummaryCard } from '../components/ExpenseSummaryCard';
import { useExpensesQuery } from '../hooks/expenseQueries';

const PERIOD_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])$/;

function setPeriod(month: string): void {
  router.setParams({ month });
}

export function ExpensesScreen() {
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const { month = '' } = useLocalSearchParams<{ month?: string }>();
  const period = PERIOD_PATTERN.test(month) ? month : getCurrentPeriod();
  const expensesQuery = useExpensesQuery(useScope().propertyId, period);
  const addAction = { label: t('expenses.add'), onPress: () => router.navigate('/expenses/new') };

  return (
    <ScreenLayout
      title={t('expenses.title')}
      subtitle={scopeName}
      createAction={expensesQuery.data?.length ? addAction : undefined}
    >
      <QueryList
        query={expensesQuery}
        items={expensesQuery.data}
        getKey={(expense) => expense.id}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        header={<ExpenseSummaryCard period={period} onChangePeriod={setPeriod} />}
        errorTitle={t('expenses.loadFailed')}
        emptyState={
          <StateMessage
            isCompact
            icon="receipt-outline"
            title={t('expenses.emptyTitle', { month: formatMonth(period) })}
            message={t('expenses.emptyMessage')}
            action={{ ...addAction, icon: 'add' }}
          />
        }
      />
    </ScreenLayout>
  );
}
