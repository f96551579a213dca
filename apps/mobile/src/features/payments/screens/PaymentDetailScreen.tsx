import type { PaymentResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { Banner } from '@/components/display/Banner';
import { RowGroup } from '@/components/layout/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { QueryContent, RefreshableContent } from '@/components/states/QueryView';
import { BookingLinkRow } from '@/features/bookings/components/BookingLinkRow';
import { useBookingQuery } from '@/features/bookings/hooks/bookingQueries';
import { DocumentActions } from '@/features/documents/components/DocumentActions';
import { buildReceipt } from '@/features/documents/receipt';
import { useScope } from '@/session/scope';
import { formatDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';

import { PaymentCard } from '../components/PaymentCard';
import { VoidPaymentRow } from '../components/VoidPaymentRow';
import { usePaymentQuery } from '../hooks/paymentQueries';
import { formatVoidReason } from '../paymentDisplay';

export function PaymentDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const paymentQuery = usePaymentQuery(id);

  return (
    <QueryGate
      query={paymentQuery}
      title={t('corrections.paymentTitle')}
      errorTitle={t('corrections.paymentLoadFailed')}
    >
      {(payment) => <PaymentDetail payment={payment} query={paymentQuery} />}
    </QueryGate>
  );
}

function PaymentDetail({
  payment,
  query,
}: {
  payment: PaymentResponse;
  query: QueryState<unknown>;
}) {
  const { t } = useTranslation();
  const { getProperty, hasPermission } = useScope();
  const bookingQuery = useBookingQuery(payment.bookingId);
  const isSettledAdvance = payment.dueKind === 'advance' && bookingQuery.data?.status === 'exited';
  const canVoid =
    hasPermission('correct_ledger', payment.propertyId) && !payment.voidedAt && !isSettledAdvance;
  const property = getProperty(payment.propertyId);
  const receipt =
    property && bookingQuery.data && buildReceipt(payment, bookingQuery.data, property);

  return (
    <ScreenLayout
      title={t('corrections.paymentTitle')}
      subtitle={property?.name}
      footer={receipt && <DocumentActions document={receipt} />}
    >
      <RefreshableContent query={query}>
        {payment.voidedAt !== null && (
          <Banner
            tone="neutral"
            icon="ban-outline"
            message={t('corrections.voidedBecause', {
              name: payment.voidedByName,
              date: formatDate(toIndiaDate(payment.voidedAt)),
              reason: formatVoidReason(payment.voidReason),
            })}
          />
        )}
        <PaymentCard payment={payment} />
        <QueryContent query={bookingQuery} errorTitle={t('bookings.detailLoadFailed')} isInline>
          {(booking) => (
            <RowGroup>
              <BookingLinkRow tenant={{ ...booking, bookingId: booking.id }} />
              {canVoid && <VoidPaymentRow payment={payment} tenantName={booking.tenantName} />}
            </RowGroup>
          )}
        </QueryContent>
      </RefreshableContent>
    </ScreenLayout>
  );
}
