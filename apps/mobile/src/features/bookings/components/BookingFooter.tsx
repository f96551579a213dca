import type { BookingResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { PaymentSheet } from '@/features/payments/components/PaymentSheet';
import { RemindButton } from '@/features/reminders/components/RemindButton';

interface BookingFooterProps {
  booking: BookingResponse;
  hasBalance: boolean;
}

export function BookingFooter({ booking, hasBalance }: BookingFooterProps) {
  const { t } = useTranslation();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const payer = { ...booking, bookingId: booking.id };

  return (
    <>
      <EqualColumns minWidth={136}>
        {hasBalance && <RemindButton recipient={payer} />}
        <Button label={t('payments.recordPayment')} onPress={() => setIsPaymentOpen(true)} />
      </EqualColumns>
      {isPaymentOpen && <PaymentSheet payer={payer} onClose={() => setIsPaymentOpen(false)} />}
    </>
  );
}
