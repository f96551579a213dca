import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';
import { DuesSection } from '@/features/payments/components/DuesSection';

import { BookingFooter } from '../components/BookingFooter';
import { BookingMenu } from '../components/BookingMenu';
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
          footer={<BookingFooter booking={booking} />}
        >
          <RefreshableContent query={bookingQuery}>
            <TenantCard booking={booking} />
            <DuesSection bookingId={id} propertyId={booking.propertyId} />
            <HistorySection bookingId={id} />
          </RefreshableContent>
        </ScreenLayout>
      )}
    </QueryGate>
  );
}
