import type { BookingResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import { useOpenBookingNotice } from '@/features/notices/hooks/noticeQueries';
import { useScope } from '@/session/scope';

import { isCurrentBooking, isStaying } from '../bookingFilters';

export function BookingMenu({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const canCorrectLedger = useScope().hasPermission('correct_ledger', booking.propertyId);
  const notice = useOpenBookingNotice(booking);
  const formParams = `propertyId=${booking.propertyId}&bookingId=${booking.id}`;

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
          label: t('existingTenants.correct'),
          hint: t('existingTenants.correctHint'),
          icon: 'calculator-outline',
          isHidden: !booking.isExistingTenant || !isCurrentBooking(booking) || !canCorrectLedger,
          onPress: () => router.navigate(`/bookings/${booking.id}/opening-balances`),
        },
        {
          label: t('payments.addCharge'),
          icon: 'receipt-outline',
          isHidden: booking.status === 'cancelled',
          onPress: () => router.navigate(`/charges/new?${formParams}`),
        },
        {
          label: t('transfers.title'),
          icon: 'swap-horizontal',
          isHidden: !isCurrentBooking(booking),
          onPress: () => router.navigate(`/bookings/${booking.id}/move`),
        },
        {
          label: t('notices.add'),
          icon: 'exit-outline',
          isHidden: !isStaying(booking) || notice !== undefined,
          onPress: () => router.navigate(`/notices/new?${formParams}`),
        },
        {
          label: t('cancellations.title'),
          hint: t('cancellations.menuHint'),
          icon: 'close-circle-outline',
          isDestructive: true,
          isHidden: !isCurrentBooking(booking),
          onPress: () => router.navigate(`/bookings/${booking.id}/cancel`),
        },
      ]}
    />
  );
}
