import { listPropertiesQueryKey } from '@roostdesk/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToForbiddenResponses } from '@/api/httpClient';

/** Refetches the user's roles after a 403, which means that the known ones are out of date. */
export function useRefreshOnForbidden(): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToForbiddenResponses(() => {
        // Without cancelRefetch, simultaneous refusals share one request.
        void queryClient.invalidateQueries(
          { queryKey: listPropertiesQueryKey() },
          { cancelRefetch: false },
        );
      }),
    [queryClient],
  );
}
