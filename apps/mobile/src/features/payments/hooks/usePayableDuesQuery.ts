import {
  listBalancesQueryKey,
  type BalancePage,
  type UnpaidDueResponse,
} from '@roostdesk/contracts';
import type { InfiniteData } from '@tanstack/react-query';

import { withListFallback, type QueryState } from '@/api/queryState';
import { useListFallback } from '@/api/useListFallback';

import { getPayableDues, type PayableDue } from '../paymentAllocation';
import type { Payer } from '../paymentEntity';
import { useUnpaidDuesQuery } from './dueQueries';
import { useLedgerDuesQuery } from './ledgerQueries';
import { usePendingPayments } from './useQueuedPayments';

interface BookingDues {
  /** The booking's id. */
  id: string;
  dues: UnpaidDueResponse[];
}

function listBookingDues(balanceListData: unknown): BookingDues[] {
  return (balanceListData as InfiniteData<BalancePage>).pages
    .flatMap((page) => page.items)
    .map(({ bookingId, unpaidDues }) => ({ id: bookingId, dues: unpaidDues }));
}

/**
 * The unpaid dues of `payer`, less its pending payments. Until the property's dues are current, the
 * newest cached source replaces them: the booking's ledger, or its row in any list of balances.
 */
export function usePayableDuesQuery({ bookingId, propertyId }: Payer): QueryState<PayableDue[]> {
  const { data, dataUpdatedAt, error, isPaused, refetch, isStale, isFetchedAfterMount } =
    useUnpaidDuesQuery(propertyId);
  const ledgerDuesQuery = useLedgerDuesQuery(bookingId, { enabled: false });
  const pendingPayments = usePendingPayments(bookingId);
  const isCurrent = !isStale || (isFetchedAfterMount && !error);

  const unpaidDues = data?.filter((due) => due.bookingId === bookingId);
  const bookingDues = unpaidDues && { id: bookingId, dues: unpaidDues };
  const unpaidQuery = { data: bookingDues, dataUpdatedAt, error, isPaused, refetch };
  const detailedQuery = withListFallback(unpaidQuery, ledgerDuesQuery, (dues) => ({
    id: bookingId,
    dues,
  }));
  const newestQuery = useListFallback(
    detailedQuery,
    listBalancesQueryKey(),
    bookingId,
    listBookingDues,
  );
  const query = isCurrent ? unpaidQuery : newestQuery;

  // A balance row lacks the billed and paid amounts, so an unchanged due keeps its detailed record.
  const dues = query.data?.dues.map(
    (due) =>
      detailedQuery.data?.dues.find(
        ({ id, balance }) => id === due.id && balance === due.balance,
      ) ?? due,
  );
  return { ...query, data: dues && getPayableDues(dues, pendingPayments) };
}
