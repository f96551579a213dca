import type { BookingResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryGate } from '@/components/states/QueryGate';

import { useBookingQuery } from '../hooks/bookingQueries';

interface BookingGateProps {
  title: string;
  children(booking: BookingResponse): ReactNode;
}

/** Loads the booking that the route's `id` names. */
export function BookingGate(props: BookingGateProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const bookingQuery = useBookingQuery(id);

  return <QueryGate query={bookingQuery} errorTitle={t('bookings.detailLoadFailed')} {...props} />;
}
