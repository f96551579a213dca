import { onlineManager, QueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query';

import { isRefusal, normalizeError } from './errors';
import { truncateToFirstPage } from './listOptions';
import { isOnScreen } from './refetchBatch';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
const ERROR_REFETCH_INTERVAL_MS = 20_000;

/** A weak signal fails requests without ever reporting the phone as offline. */
export function getErrorRefetchInterval(error: unknown): number | false {
  return error && !isRefusal(normalizeError(error)) ? ERROR_REFETCH_INTERVAL_MS : false;
}

/** A closed list opens at its top again, so its later pages would be refetched for nothing. */
function truncateClosedList({ type, query }: QueryCacheNotifyEvent): void {
  if (type === 'observerRemoved' && !isOnScreen(query) && onlineManager.isOnline()) {
    const data = truncateToFirstPage(query.state.data);
    if (data !== query.state.data) {
      query.setState({ data });
    }
  }
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // An evicted query would also leave the persisted cache, which offline reads depend on.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !isRefusal(normalizeError(error)),
        refetchInterval: ({ state }) => getErrorRefetchInterval(state.error),
      },
      mutations: {
        // Offline, a form must fail visibly and keep its input. Only the outbox queues writes.
        networkMode: 'always',
        // A finite gcTime polls on a timer for as long as a closed screen's mutation is pending.
        gcTime: Infinity,
      },
    },
  });
  queryClient.getQueryCache().subscribe(truncateClosedList);
  return queryClient;
}
