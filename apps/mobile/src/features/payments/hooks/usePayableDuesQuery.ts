import type { BalanceResponse } from '@roostdesk/contracts';

import { withListFallback, type QueryState } from '@/api/queryState';

import { getPayableDues, type PayableDue } from '../paymentAllocation';
import type { Payer } from '../paymentEntity';
import { useUnpaidDuesQuery } from './dueQueries';
import { useLedgerDuesQuery } from './ledgerQueries';
import { usePendingPayments } from './useQueuedPayments';

/**
 * The unpaid dues of `payer`, less its pending payments. Until the property's dues are current, a
 * newer row of `balancesQuery` replaces them, or without that list the booking's cached ledger.
 */
export function usePayableDuesQuery(
  { bookingId, propertyId }: Payer,
  balancesQuery?: QueryState<BalanceResponse[]>,
): QueryState<PayableDue[]> {
  const { data, dataUpdatedAt, error, isPaused, refetch, isStale, isFetchedAfterMount } =
    useUnpaidDuesQuery(propertyId);
  const ledgerDuesQuery = useLedgerDuesQuery(bookingId, { enabled: false });
  const pendingPayments = usePendingPayments(bookingId);
  const dues = data?.filter((due) => due.bookingId === bookingId);
  const payableDues = dues && getPayableDues(dues, pendingPayments);
  const query = { data: payableDues, dataUpdatedAt, error, isPaused, refetch };
  const isCurrent = !isStale || (isFetchedAfterMount && !error);

  if (isCurrent) {
    return query;
  }
  if (!balancesQuery) {
    return withListFallback(query, ledgerDuesQuery, (ledgerDues) =>
      getPayableDues(ledgerDues, pendingPayments),
    );
  }
  return withListFallback(query, balancesQuery, (balances) => {
    const balance = balances.find((candidate) => candidate.bookingId === bookingId);
    return balance && getPayableDues(balance.unpaidDues, pendingPayments);
  });
}
