import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { Services } from '@/services/types';

const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Keeps a query that has data, even after a failed refetch. Age is measured from the newest data
 * in the cache and not from the clock, so that a long time offline evicts nothing.
 */
function shouldPersistQuery(query: Query, queryClient: QueryClient): boolean {
  const expiresAt = query.state.dataUpdatedAt + RETENTION_MS;
  const queries = queryClient.getQueryCache().getAll();
  return (
    query.state.data !== undefined &&
    !query.meta?.isMemoryOnly &&
    queries.every(({ state }) => state.dataUpdatedAt < expiresAt)
  );
}

export function createPersistOptions(
  queryClient: QueryClient,
  storage: Services['cacheStorage'],
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: Infinity,
    // The stored cache is discarded when another user signs in or a new app version starts.
    buster: `${userId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => shouldPersistQuery(query, queryClient),
      shouldDehydrateMutation: () => false,
    },
  };
}
