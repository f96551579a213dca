import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';
import { BookingNoticeBanner } from '@/features/notices/components/BookingNoticeBanner';
import { DuesSection } from '@/features/payments/components/DuesSection';

import { BookingFooter } from '../components/BookingFooter';
import { BookingMenu } from '../components/BookingMenu';
import { CancellationBanner } from '../components/CancellationBanner';
import { HistorySection } from '../components/HistorySection';
import { TenantCard } from '../components/TenantCard';
import { useBookingQuery } from '../hooks/bookingQueries';

export function BookingDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const bookingQuery = useBookingQuery(id);
  const title = t('bookings.detailTitle');

  return (
    <QueryGate query={bookingQuery} title={title} errorTitle={t('bookings.detailLoadFailed')}>
      {(booking) => (
        <ScreenLayout
          title={title}
          subtitle={booking.propertyName}
          actions={<BookingMenu booking={booking} />}
          footer={booking.status !== 'cancelled' && <BookingFooter booking={booking} />}
        >
          <RefreshableContent query={bookingQuery}>
            <TenantCard booking={booking} />
            <BookingNoticeBanner booking={booking} />
            <CancellationBanner booking={booking} />
            <DuesSection payer={{ ...booking, bookingId: id }} />
            <HistorySection bookingId={id} />
          </RefreshableContent>
        </ScreenLayout>
      )}
    </QueryGate>
  );
}
