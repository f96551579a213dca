import type { BalanceFilter, BalanceResponse } from '@roostdesk/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { IconButton } from '@/components/controls/IconButton';
import { QueryList } from '@/components/lists/QueryList';
import { NoMatchState, StateMessage } from '@/components/states/StateMessage';
import { CollectionShortcuts } from '@/features/reminders/components/CollectionShortcuts';
import { RemindButton } from '@/features/reminders/components/RemindButton';
import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';
import { useScope } from '@/session/scope';

import { BALANCE_FILTERS, filterBalances } from '../balanceFilters';
import { BalanceRow } from '../components/BalanceRow';
import { MonthSummaryCard } from '../components/MonthSummaryCard';
import { OverdueTotal } from '../components/OverdueTotal';
import { PaymentSheet } from '../components/PaymentSheet';
import { useBalancesQuery } from '../hooks/dueQueries';

function setFilter(filter: BalanceFilter): void {
  router.setParams({ filter });
}

export function PaymentsScreen() {
  const { t } = useTranslation();
  const { propertyId } = useScope();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = BALANCE_FILTERS.find((value) => value === params.filter) ?? 'unpaid';
  const balancesQuery = useBalancesQuery(propertyId, filter);
  const [payer, setPayer] = useState<BalanceResponse | null>(null);
  const latestPayer = balancesQuery.data?.find(({ bookingId }) => bookingId === payer?.bookingId);

  // Under "All properties" the server filters and pages, so the whole list is not known.
  const allBalances = propertyId ? balancesQuery.data : undefined;
  const hasNoTenants = allBalances?.length === 0;
  const filterOptions = BALANCE_FILTERS.map((value) => ({
    value,
    label: t(`payments.filters.${value}`),
    count: allBalances && value !== 'all' ? filterBalances(allBalances, value).length : undefined,
  }));

  function openBooking({ bookingId }: BalanceResponse) {
    setPayer(null);
    router.navigate(`/bookings/${bookingId}`);
  }

  return (
    <TabScreenLayout
      title={t('payments.title')}
      createAction={
        balancesQuery.data && !hasNoTenants
          ? { label: t('payments.addCharge'), onPress: () => router.navigate('/charges/new') }
          : undefined
      }
    >
      <QueryList
        query={balancesQuery}
        items={filterBalances(balancesQuery.data ?? [], filter)}
        getKey={(balance) => balance.bookingId}
        renderItem={(balance) => (
          <BalanceRow
            balance={balance}
            isOverdueOnly={filter === 'overdue'}
            onPress={() =>
              balance.unpaidDues.length > 0 ? setPayer(balance) : openBooking(balance)
            }
          />
        )}
        header={
          <>
            <MonthSummaryCard />
            {!hasNoTenants && (
              <>
                <CollectionShortcuts />
                <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
              </>
            )}
            {filter === 'overdue' && <OverdueTotal />}
          </>
        }
        errorTitle={t('payments.loadFailed')}
        emptyState={<BalancesEmptyState filter={hasNoTenants ? 'all' : filter} />}
      />
      {payer && (
        <PaymentSheet
          payer={payer}
          headerAction={
            <>
              <RemindButton recipient={latestPayer ?? payer} isIconOnly />
              <IconButton
                icon="person-outline"
                label={t('bookings.viewBooking')}
                onPress={() => openBooking(payer)}
              />
            </>
          }
          onClose={() => setPayer(null)}
        />
      )}
    </TabScreenLayout>
  );
}

function BalancesEmptyState({ filter }: { filter: BalanceFilter }) {
  const { t } = useTranslation();

  switch (filter) {
    case 'all':
      return (
        <StateMessage
          isCompact
          icon="wallet-outline"
          title={t('payments.emptyTitle')}
          message={t('payments.emptyMessage')}
          action={{
            label: t('bookings.newBooking'),
            icon: 'add',
            onPress: () => router.navigate('/bookings/new'),
          }}
        />
      );
    case 'paid':
      return <NoMatchState onClear={() => setFilter('all')} />;
    default:
      return (
        <StateMessage
          isCompact
          icon="checkmark-done"
          tone="success"
          title={t(`payments.settled.${filter}`)}
          message={t('payments.settled.message')}
        />
      );
  }
}
