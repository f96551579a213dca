import { QueryClient } from '@tanstack/react-query';

import { isRefusal, normalizeError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
const ERROR_REFETCH_INTERVAL_MS = 20_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // An evicted query would also leave the persisted cache, which offline reads depend on.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !isRefusal(normalizeError(error)),
        // A weak signal fails requests without ever reporting the phone as offline.
        refetchInterval: ({ state: { error } }) =>
          error && !isRefusal(normalizeError(error)) ? ERROR_REFETCH_INTERVAL_MS : false,
      },
      mutations: {
        // Offline, a form must fail visibly and keep its input. Only the outbox queues writes.
        networkMode: 'always',
        // A finite gcTime polls on a timer for as long as a closed screen's mutation is pending.
        gcTime: Infinity,
      },
    },
  });
}
