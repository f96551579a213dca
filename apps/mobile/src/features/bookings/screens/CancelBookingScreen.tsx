import type { BookingResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { QueryGate } from '@/components/states/QueryGate';
import { useLedgerQuery } from '@/features/payments/hooks/ledgerQueries';

import { BookingGate } from '../components/BookingGate';
import { CancellationForm } from '../components/CancellationForm';

export function CancelBookingScreen() {
  const { t } = useTranslation();

  return (
    <BookingGate title={t('cancellations.title')}>
      {(booking) => <LedgerGate booking={booking} />}
    </BookingGate>
  );
}

function LedgerGate({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const ledgerQuery = useLedgerQuery(booking.id);

  return (
    <QueryGate
      query={ledgerQuery}
      title={t('cancellations.title')}
      errorTitle={t('payments.loadFailed')}
    >
      {({ dues, payments }) => (
        <CancellationForm booking={booking} dues={dues} payments={payments} />
      )}
    </QueryGate>
  );
}
