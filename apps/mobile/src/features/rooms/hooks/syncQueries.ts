import { getSyncStatusOptions, retrySync } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/api/useApiMutation';

const PENDING_POLL_INTERVAL_MS = 2000;

export function useSyncStatusQuery(propertyId: string | undefined) {
  return useQuery({
    ...getSyncStatusOptions({ query: { propertyId } }),
    meta: { topics: ['tenancy'] },
    refetchInterval: ({ state }) => (state.data?.pendingCount ? PENDING_POLL_INTERVAL_MS : false),
  });
}

/** Repeating a retry is harmless, so these requests carry no idempotency key. */
export function useRetrySyncMutation(propertyIds: string[]) {
  return useApiMutation(['tenancy'], async () => ({
    data: await Promise.all(propertyIds.map((id) => retrySync({ path: { id } }))),
  }));
}
