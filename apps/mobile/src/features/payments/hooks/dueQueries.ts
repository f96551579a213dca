import {
  createCharge,
  createNextRentDue,
  getDueSummaryOptions,
  listBalances,
  listBalancesQueryKey,
  listDues,
  listDuesQueryKey,
  waiveDue,
  type BalanceFilter,
  type ChargeCreate,
  type DueWaive,
  type ListDuesData,
} from '@roostdesk/contracts';
import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { withListFallback } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';

/** A property's balances are one query, which the caller narrows with `filterBalances`. */
export function getBalancesOptions(propertyId: string | undefined, filter: BalanceFilter = 'all') {
  const query = { propertyId, filter: propertyId ? 'all' : filter } as const;
  return createListOptions({
    queryKey: listBalancesQueryKey({ query }),
    fetchPage: (page) => listBalances({ query: { ...query, ...page } }),
    topics: ['tenancy', 'ledger'],
    isLoadedWhole: propertyId !== undefined,
  });
}

export function useBalancesQuery(propertyId: string | undefined, filter: BalanceFilter) {
  return useInfiniteQuery(getBalancesOptions(propertyId, filter));
}

function getDuesOptions(query: ListDuesData['query']) {
  return createListOptions({
    queryKey: listDuesQueryKey({ query }),
    fetchPage: (page) => listDues({ query: { ...query, ...page } }),
    topics: ['ledger'],
    isLoadedWhole: true,
  });
}

export function getUnpaidDuesOptions(propertyId: string) {
  return getDuesOptions({ propertyId, isUnpaid: true });
}

export function useUnpaidDuesQuery(propertyId: string) {
  return useInfiniteQuery(getUnpaidDuesOptions(propertyId));
}

export function useAllBookingDuesQuery(bookingId: string) {
  return useInfiniteQuery(getDuesOptions({ bookingId }));
}

/** Every due of a booking. Until they have loaded once, its unpaid dues from the property's list. */
export function useBookingDuesQuery(bookingId: string, propertyId: string) {
  const duesQuery = useAllBookingDuesQuery(bookingId);
  const unpaidQuery = useInfiniteQuery({ ...getUnpaidDuesOptions(propertyId), enabled: false });
  if (duesQuery.data) {
    return duesQuery;
  }
  return withListFallback(duesQuery, unpaidQuery, (dues) =>
    dues.filter((due) => due.bookingId === bookingId),
  );
}

export function getMonthTotalsOptions(propertyId: string | undefined, month: string) {
  return queryOptions({
    ...getDueSummaryOptions({ query: { propertyId, month } }),
    meta: { topics: ['ledger'] },
  });
}

export function useDueSummaryQuery(propertyId: string | undefined, month: string) {
  return useQuery(getMonthTotalsOptions(propertyId, month));
}

export function useCreateChargeMutation() {
  return useApiMutation(['ledger'], (options, body: ChargeCreate) =>
    createCharge({ ...options, body }),
  );
}

export function useWaiveDueMutation(id: string) {
  return useApiMutation(['ledger'], (options, body: DueWaive) =>
    waiveDue({ ...options, path: { id }, body }),
  );
}

/** Succeeds once the new due is among the property's unpaid dues, so that a form can target it. */
export function useCreateRentDueMutation(bookingId: string) {
  const queryClient = useQueryClient();
  return useApiMutation(['ledger'], async (options, period: string) => {
    const response = await createNextRentDue({
      ...options,
      path: { id: bookingId },
      body: { period },
    });
    const { queryKey } = getUnpaidDuesOptions(response.data.propertyId);
    await queryClient.refetchQueries({ queryKey });
    return response;
  });
}
