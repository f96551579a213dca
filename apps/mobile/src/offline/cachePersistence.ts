import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isUnavailable } from '@/api/queryState';
import type { Services } from '@/services/types';

const STORAGE_KEY = 'queries';
const SAVE_DELAY_MS = 1000;
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export interface CachePersistence {
  /** Loads the stored queries. An unreadable cache is discarded. */
  restoreCache(): Promise<void>;
  /** Saves shortly after each change and on leaving the foreground. Returns the stop function. */
  startAutoSave(): () => void;
  /** Resolves once the current data is on disk. */
  saveCache(): Promise<void>;
  /** Deletes the stored cache. No later save writes anything. */
  deleteCache(): Promise<void>;
}

export async function deleteStoredCache(storage: Services['cacheStorage']): Promise<void> {
  await storage.removeItem(STORAGE_KEY);
}

/** Omits errors, because an axios error holds its request's access token. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Keeps a query that has data, even after a failed refetch. Age is measured from the newest data
 * in the cache and not from the clock, so that a long time offline evicts nothing.
 */
function createQueryFilter(queries: Query[]): (query: Query) => boolean {
  const oldestAllowedAt =
    Math.max(...queries.map(({ state }) => state.dataUpdatedAt)) - RETENTION_MS;
  return ({ state, meta }) =>
    state.data !== undefined &&
    state.dataUpdatedAt > oldestAllowedAt &&
    !isUnavailable(state) &&
    !meta?.isMemoryOnly;
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'removed' ||
    (event.type === 'updated' && ['success', 'error', 'setState'].includes(event.action.type))
  );
}

export function createCachePersistence(
  queryClient: QueryClient,
  storage: Services['cacheStorage'],
  userId: string,
): CachePersistence {
  const queryCache = queryClient.getQueryCache();
  // The persister's own throttle is off, since it would dehydrate the whole cache on every event.
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeClient,
    throttleTime: 0,
  });
  // The stored cache is discarded when another user signs in or a new app version starts.
  const options = { queryClient, persister, buster: `${userId}:${Constants.expoConfig?.version}` };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();
  let isDeleted = false;

  async function writeCache(): Promise<void> {
    if (!isDeleted) {
      const shouldDehydrateQuery = createQueryFilter(queryCache.getAll());
      await persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
    }
  }

  function saveCache(): Promise<void> {
    if (saveTimer !== undefined) {
      clearTimeout(saveTimer);
      saveTimer = undefined;
      lastWrite = lastWrite.then(writeCache);
    }
    return lastWrite;
  }

  return {
    saveCache,

    async restoreCache() {
      await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: Infinity })]);
      // Restored data may predate the last write, however recent its timestamp is.
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },

    startAutoSave() {
      const unsubscribeFromCache = queryCache.subscribe((event) => {
        if (isDataChange(event)) {
          saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
        }
      });
      const unsubscribeFromFocus = focusManager.subscribe(() => void saveCache());
      return () => {
        unsubscribeFromCache();
        unsubscribeFromFocus();
        void saveCache();
      };
    },

    async deleteCache() {
      isDeleted = true;
      await lastWrite;
      await deleteStoredCache(storage);
    },
  };
}
