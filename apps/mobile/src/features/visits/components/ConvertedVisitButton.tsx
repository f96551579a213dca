import type { VisitResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useBookingsQuery } from '@/features/bookings/hooks/bookingQueries';

/** Opens the current booking that has the visitor's phone number, or else the booking form. */
export function ConvertedVisitButton({ visit }: { visit: VisitResponse }) {
  const { t } = useTranslation();
  const booking = useBookingsQuery(visit.propertyId).data?.find(
    ({ tenantPhone }) => tenantPhone === visit.visitorPhone,
  );

  return booking ? (
    <Button
      label={t('bookings.viewBooking')}
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
    />
  ) : (
    <Button
      label={t('visits.bookBed')}
      onPress={() => router.navigate(`/visits/${visit.id}/booking`)}
    />
  );
}
