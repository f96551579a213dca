import { getSyncStatusOptions, retrySync } from '@roostdesk/contracts';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiMutation } from '@/api/useApiMutation';
import { useServices } from '@/services/ServicesContext';

export function getBedSyncOptions(propertyId: string | undefined) {
  return queryOptions({
    ...getSyncStatusOptions({ query: { propertyId } }),
    meta: { topics: ['tenancy'] },
  });
}

export function useSyncStatusQuery(propertyId: string | undefined) {
  const { crashReports } = useServices();
  const query = useQuery(getBedSyncOptions(propertyId));
  const hasFailures = Boolean(query.data?.failedCount);

  useEffect(() => {
    if (hasFailures) {
      crashReports.reportSyncFailure({
        source: 'marketplace',
        code: 'bed_sync_failed',
        status: null,
      });
    }
  }, [crashReports, hasFailures]);

  return query;
}

/** Repeating a retry is harmless, so these requests carry no idempotency key. */
export function useRetrySyncMutation(propertyIds: string[]) {
  return useApiMutation(['tenancy'], async () => ({
    data: await Promise.all(propertyIds.map((id) => retrySync({ path: { id } }))),
  }));
}
