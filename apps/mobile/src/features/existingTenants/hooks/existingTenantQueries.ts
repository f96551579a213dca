import {
  addExistingTenant,
  correctOpeningBalances,
  getOpeningBalancesOptions,
  type ExistingTenantCreate,
  type OpeningBalancesUpdate,
} from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/api/useApiMutation';

export function useAddExistingTenantMutation() {
  return useApiMutation(['tenancy', 'ledger'], (options, body: ExistingTenantCreate) =>
    addExistingTenant({ ...options, body }),
  );
}

export function useOpeningBalancesQuery(id: string) {
  return useQuery({
    ...getOpeningBalancesOptions({ path: { id } }),
    // The result fills a form once, so it must not come from an earlier visit or launch.
    gcTime: 0,
    meta: { topics: ['ledger'], isMemoryOnly: true },
  });
}

export function useCorrectOpeningBalancesMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (_options, body: OpeningBalancesUpdate) =>
    correctOpeningBalances({ path: { id }, body }),
  );
}
