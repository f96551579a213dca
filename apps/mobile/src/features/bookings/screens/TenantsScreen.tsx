import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Flex';
import { QueryList } from '@/components/lists/QueryList';
import { NoMatchState, StateMessage } from '@/components/states/StateMessage';
import { NoticesEntryCard } from '@/features/notices/components/NoticesEntryCard';
import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';
import { VisitsEntryCard } from '@/features/visits/components/VisitsEntryCard';
import { useScope } from '@/session/scope';

import { DEFAULT_FILTERS, filterBookings, isListLoadedWhole } from '../bookingFilters';
import { sortCurrentBookings } from '../bookingOrder';
import { BookingFilterBar } from '../components/BookingFilterBar';
import { BookingRow } from '../components/BookingRow';
import { useBookingsQuery } from '../hooks/bookingQueries';

export function TenantsScreen() {
  const { t } = useTranslation();
  const { propertyId } = useScope();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const currentQuery = useBookingsQuery(propertyId);
  const bookingsQuery = useBookingsQuery(propertyId, filters);

  const matches = filterBookings(bookingsQuery.data ?? [], filters);
  const bookings = isListLoadedWhole(propertyId, filters)
    ? sortCurrentBookings(matches, filters)
    : matches;
  const isFiltered =
    filters.status !== DEFAULT_FILTERS.status || filters.source !== DEFAULT_FILTERS.source;
  const addAction = {
    label: t('bookings.newBooking'),
    onPress: () => router.navigate('/bookings/new'),
  };

  return (
    <TabScreenLayout
      title={t('shell.tabs.tenants')}
      createAction={bookings.length > 0 ? addAction : undefined}
    >
      <QueryList
        query={bookingsQuery}
        items={bookings}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BookingRow booking={booking} />}
        header={
          <Column>
            <Row gap="sm" align="stretch">
              <VisitsEntryCard />
              <NoticesEntryCard />
            </Row>
            <BookingFilterBar
              filters={filters}
              currentBookings={currentQuery.hasNextPage ? undefined : currentQuery.data}
              onChange={setFilters}
            />
          </Column>
        }
        errorTitle={t('bookings.loadFailed')}
        emptyState={
          isFiltered ? (
            <NoMatchState onClear={() => setFilters(DEFAULT_FILTERS)} />
          ) : (
            <StateMessage
              isCompact
              icon="people-outline"
              title={t('bookings.emptyTitle')}
              message={t('bookings.emptyMessage')}
              action={{ ...addAction, icon: 'add' }}
            />
          )
        }
      />
    </TabScreenLayout>
  );
}
