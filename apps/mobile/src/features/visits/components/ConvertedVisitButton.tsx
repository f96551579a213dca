import type { VisitResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { useBookingsQuery } from '@/features/bookings/hooks/bookingQueries';

/** Opens the current booking that has the visitor's phone number, or else the booking form. */
export function ConvertedVisitButton({ visit }: { visit: VisitResponse }) {
  const { t } = useTranslation();
  const bookingsQuery = useBookingsQuery(visit.propertyId);

  if (!bookingsQuery.data && (bookingsQuery.isError || bookingsQuery.isPaused)) {
    return (
      <QueryPlaceholder query={bookingsQuery} errorTitle={t('bookings.loadFailed')} isInline />
    );
  }
  const booking = bookingsQuery.data?.find(({ tenantPhone }) => tenantPhone === visit.visitorPhone);

  return booking ? (
    <Button
      label={t('bookings.viewBooking')}
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
    />
  ) : (
    <Button
      label={t('visits.bookBed')}
      isLoading={bookingsQuery.isPending}
      onPress={() => router.navigate(`/visits/${visit.id}/booking`)}
    />
  );
}
