import {
  getPaymentOptions,
  listPayments,
  listPaymentsQueryKey,
  voidPayment,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';

/** Every payment of a booking, voided ones included, latest first. */
export function useBookingPaymentsQuery(bookingId: string) {
  return useInfiniteQuery(
    createListOptions({
      queryKey: listPaymentsQueryKey({ query: { bookingId } }),
      fetchPage: (page) => listPayments({ query: { bookingId, ...page } }),
      topics: ['tenancy', 'ledger'],
      isLoadedWhole: true,
    }),
  );
}

export function usePaymentQuery(id: string) {
  const paymentQuery = useQuery({
    ...getPaymentOptions({ path: { id } }),
    meta: { topics: ['tenancy', 'ledger'] },
  });
  return useListFallback(paymentQuery, listPaymentsQueryKey(), id);
}

export function useVoidPaymentMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (options, reason: string) =>
    voidPayment({ ...options, path: { id }, body: { reason } }),
  );
}
