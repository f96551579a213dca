import {
  getPaymentOptions,
  listPayments,
  listPaymentsQueryKey,
  voidPayment,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { withListFallback } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';

function getBookingPaymentsOptions(bookingId: string | undefined) {
  return createListOptions({
    queryKey: listPaymentsQueryKey({ query: { bookingId } }),
    fetchPage: (page) => listPayments({ query: { bookingId, ...page } }),
    topics: ['ledger'],
    isLoadedWhole: true,
  });
}

/** Every payment of a booking, voided ones included, latest first. */
export function useBookingPaymentsQuery(bookingId: string) {
  return useInfiniteQuery(getBookingPaymentsOptions(bookingId));
}

/** With `bookingId`, the payment can also come from that booking's cached list. */
export function usePaymentQuery(id: string, bookingId: string | undefined) {
  const paymentQuery = useQuery({
    ...getPaymentOptions({ path: { id } }),
    meta: { topics: ['ledger'] },
  });
  const listQuery = useInfiniteQuery({ ...getBookingPaymentsOptions(bookingId), enabled: false });
  return withListFallback(paymentQuery, listQuery, (payments) =>
    payments.find((payment) => payment.id === id),
  );
}

export function useVoidPaymentMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (options, reason: string) =>
    voidPayment({ ...options, path: { id }, body: { reason } }),
  );
}
