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
  type DueResponse,
  type DueWaive,
} from '@roostdesk/contracts';
import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { createListOptions, MAX_PAGE_SIZE } from '@/api/listOptions';
import { withListFallback } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';
import { toPaise } from '@/utils/money';

import { useLedgerDuesQuery } from './ledgerQueries';

/** A property's balances are one query, which the caller narrows with `filterBalances`. */
export function getBalancesOptions(propertyId: string | undefined, filter: BalanceFilter = 'all') {
  const query = { propertyId, filter: propertyId ? 'all' : filter } as const;
  return createListOptions({
    queryKey: listBalancesQueryKey({ query }),
    // Under "All properties", the first page holds the tenants whose rent can be recorded offline.
    fetchPage: (page) => listBalances({ query: { ...query, limit: MAX_PAGE_SIZE, ...page } }),
    topics: ['tenancy', 'ledger'],
    isLoadedWhole: propertyId !== undefined,
  });
}

export function useBalancesQuery(propertyId: string | undefined, filter: BalanceFilter) {
  return useInfiniteQuery(getBalancesOptions(propertyId, filter));
}

export function getUnpaidDuesOptions(propertyId: string) {
  const query = { propertyId, isUnpaid: true };
  return createListOptions({
    queryKey: listDuesQueryKey({ query }),
    fetchPage: (page) => listDues({ query: { ...query, ...page } }),
    topics: ['ledger'],
    isLoadedWhole: true,
  });
}

export function useUnpaidDuesQuery(propertyId: string) {
  return useInfiniteQuery(getUnpaidDuesOptions(propertyId));
}

/** Leaves out a due that has been settled since, because it may have been paid or waived. */
function applyUnpaidDues(olderDues: DueResponse[], unpaidDues: DueResponse[]): DueResponse[] {
  const addedDues = unpaidDues.filter((due) => !olderDues.some(({ id }) => id === due.id));
  const updatedDues = olderDues.flatMap(
    (due) => unpaidDues.find(({ id }) => id === due.id) ?? (toPaise(due.balance) === 0 ? due : []),
  );
  return [...addedDues, ...updatedDues];
}

/** Every due of a booking, with its balances from the property's unpaid dues if those are newer. */
export function useBookingDuesQuery(bookingId: string, propertyId: string) {
  const duesQuery = useLedgerDuesQuery(bookingId);
  const unpaidQuery = useInfiniteQuery({ ...getUnpaidDuesOptions(propertyId), enabled: false });
  return withListFallback(duesQuery, unpaidQuery, (dues) =>
    applyUnpaidDues(
      duesQuery.data ?? [],
      dues.filter((due) => due.bookingId === bookingId),
    ),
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
