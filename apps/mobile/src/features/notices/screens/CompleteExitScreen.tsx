import type { NoticeResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { QueryGate } from '@/components/states/QueryGate';
import { useBookingQuery } from '@/features/bookings/hooks/bookingQueries';

import { ExitForm } from '../components/ExitForm';
import { NoticeGate } from '../components/NoticeGate';

export function CompleteExitScreen() {
  const { t } = useTranslation();

  return (
    <NoticeGate title={t('exits.complete')}>
      {(notice) => <ExitFormGate notice={notice} />}
    </NoticeGate>
  );
}

function ExitFormGate({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const bookingQuery = useBookingQuery(notice.bookingId);

  return (
    <QueryGate
      query={bookingQuery}
      title={t('exits.complete')}
      errorTitle={t('bookings.detailLoadFailed')}
    >
      {(booking) => <ExitForm notice={notice} booking={booking} />}
    </QueryGate>
  );
}
