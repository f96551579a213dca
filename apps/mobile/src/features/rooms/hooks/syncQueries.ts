import { getSyncStatusOptions } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

const PENDING_POLL_INTERVAL_MS = 2000;

export function useSyncStatusQuery(propertyId: string | undefined) {
  return useQuery({
    ...getSyncStatusOptions({ query: { propertyId } }),
    meta: { topics: ['tenancy'] },
    refetchInterval: ({ state }) => (state.data?.pendingCount ? PENDING_POLL_INTERVAL_MS : false),
  });
}
