import { getPaymentOptions, voidPayment, type LedgerResponse } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';

import { LEDGER_QUERY_KEY } from './ledgerQueries';

export function usePaymentQuery(id: string) {
  const paymentQuery = useQuery({
    ...getPaymentOptions({ path: { id } }),
    meta: { topics: ['tenancy', 'ledger'] },
  });
  return useListFallback(
    paymentQuery,
    LEDGER_QUERY_KEY,
    id,
    (data) => (data as LedgerResponse).payments,
  );
}

export function useVoidPaymentMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (options, reason: string) =>
    voidPayment({ ...options, path: { id }, body: { reason } }),
  );
}
