import type { BookingResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { PaymentSheet } from '@/features/payments/components/PaymentSheet';
import { useBookingDuesQuery } from '@/features/payments/hooks/dueQueries';
import { RemindButton } from '@/features/reminders/components/RemindButton';
import { toPaise } from '@/utils/money';

import { useCheckInMutation } from '../hooks/bookingQueries';

export function BookingFooter({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const checkInMutation = useCheckInMutation(booking.id);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const dues = useBookingDuesQuery(booking.id, booking.propertyId).data ?? [];
  const payer = { ...booking, bookingId: booking.id };

  return (
    <>
      <EqualColumns minWidth={136}>
        {dues.some(({ balance }) => toPaise(balance) > 0) && <RemindButton recipient={payer} />}
        {booking.status === 'reserved' && (
          <Button
            label={t('bookings.markCheckedIn')}
            variant="outline"
            isLoading={checkInMutation.isPending}
            onPress={() =>
              showOutcomeToast(
                checkInMutation.mutateAsync(),
                t('bookings.checkedIn', { name: booking.tenantName }),
              )
            }
          />
        )}
        <Button label={t('payments.recordPayment')} onPress={() => setIsPaymentOpen(true)} />
      </EqualColumns>
      {isPaymentOpen && <PaymentSheet payer={payer} onClose={() => setIsPaymentOpen(false)} />}
    </>
  );
}
