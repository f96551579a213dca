import type { BookingResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { showOutcomeToast } from '@/components/overlays/toastStore';

import { useCheckInMutation } from '../hooks/bookingQueries';

export function CheckInButton({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const checkInMutation = useCheckInMutation(booking.id);

  return (
    <Button
      label={t('bookings.markCheckedIn')}
      icon="enter-outline"
      variant="tonal"
      isLoading={checkInMutation.isPending}
      isDisabled={checkInMutation.isSuccess}
      onPress={() =>
        showOutcomeToast(
          checkInMutation.mutateAsync(),
          t('bookings.checkedIn', { name: booking.tenantName }),
        )
      }
    />
  );
}
