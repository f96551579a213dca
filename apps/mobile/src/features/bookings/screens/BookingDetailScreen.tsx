import type { BookingResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { RefreshableContent } from '@/components/states/QueryView';
import { BookingNoticeBanner } from '@/features/notices/components/BookingNoticeBanner';
import { DuesSection } from '@/features/payments/components/DuesSection';
import { useBookingDuesQuery } from '@/features/payments/hooks/dueQueries';
import { toPaise } from '@/utils/money';

import { isCurrentBooking } from '../bookingFilters';
import { BookingFooter } from '../components/BookingFooter';
import { BookingGate } from '../components/BookingGate';
import { BookingMenu } from '../components/BookingMenu';
import { CancellationBanner } from '../components/CancellationBanner';
import { HistorySection } from '../components/HistorySection';
import { TenantCard } from '../components/TenantCard';

export function BookingDetailScreen() {
  const { t } = useTranslation();
  return (
    <BookingGate title={t('bookings.detailTitle')}>
      {(booking, query) => <BookingDetail booking={booking} query={query} />}
    </BookingGate>
  );
}

interface BookingDetailProps {
  booking: BookingResponse;
  query: QueryState<unknown>;
}

function BookingDetail({ booking, query }: BookingDetailProps) {
  const { t } = useTranslation();
  const duesQuery = useBookingDuesQuery(booking.id, booking.propertyId);
  const hasBalance = duesQuery.data?.some(({ balance }) => toPaise(balance) > 0) ?? false;
  const canTakePayment = hasBalance || isCurrentBooking(booking);

  return (
    <ScreenLayout
      title={t('bookings.detailTitle')}
      subtitle={booking.propertyName}
      actions={<BookingMenu booking={booking} />}
      footer={canTakePayment && <BookingFooter booking={booking} hasBalance={hasBalance} />}
    >
      <RefreshableContent query={query}>
        <TenantCard booking={booking} />
        <BookingNoticeBanner booking={booking} />
        <CancellationBanner booking={booking} />
        <DuesSection payer={{ ...booking, bookingId: booking.id }} duesQuery={duesQuery} />
        <HistorySection bookingId={booking.id} />
      </RefreshableContent>
    </ScreenLayout>
  );
}
