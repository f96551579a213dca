import type { BookingResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';

import { isCurrentBooking } from '../bookingFilters';

export function BookingMenu({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();

  return (
    <ActionMenu
      title={booking.tenantName}
      actions={[
        {
          label: t('bookings.edit'),
          icon: 'create-outline',
          onPress: () => router.navigate(`/bookings/${booking.id}/edit`),
        },
        {
          label: t('payments.addCharge'),
          icon: 'receipt-outline',
          isHidden: !isCurrentBooking(booking),
          onPress: () =>
            router.navigate(
              `/charges/new?propertyId=${booking.propertyId}&bookingId=${booking.id}`,
            ),
        },
      ]}
    />
  );
}
