import { getBookingLedgerOptions, getBookingLedgerQueryKey } from '@roostdesk/contracts';
import { queryOptions, useQuery } from '@tanstack/react-query';

const [{ _id }] = getBookingLedgerQueryKey({ path: { id: '' } });
/** Matches the ledger query of every booking. */
export const LEDGER_QUERY_KEY = [{ _id }];

function getLedgerOptions(bookingId: string) {
  return queryOptions({
    ...getBookingLedgerOptions({ path: { id: bookingId } }),
    meta: { topics: ['tenancy', 'ledger'] },
  });
}

/** Every due and payment of a booking, latest first, voided payments included. */
export function useLedgerQuery(bookingId: string) {
  return useQuery(getLedgerOptions(bookingId));
}

export function useLedgerDuesQuery(bookingId: string, { enabled = true } = {}) {
  return useQuery({ ...getLedgerOptions(bookingId), enabled, select: ({ dues }) => dues });
}
