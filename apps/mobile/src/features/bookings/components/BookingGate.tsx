import type { BookingResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { QueryGate } from '@/components/states/QueryGate';

import { useBookingQuery } from '../hooks/bookingQueries';

interface BookingGateProps {
  title: string;
  children(booking: BookingResponse, query: QueryState<BookingResponse>): ReactNode;
}

/** Loads the booking that the route's `id` names. */
export function BookingGate({ title, children }: BookingGateProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const bookingQuery = useBookingQuery(id);

  return (
    <QueryGate query={bookingQuery} title={title} errorTitle={t('bookings.detailLoadFailed')}>
      {(booking) => children(booking, bookingQuery)}
    </QueryGate>
  );
}
