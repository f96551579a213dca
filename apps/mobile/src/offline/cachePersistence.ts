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

import { truncateToFirstPage } from '@/api/listOptions';
import type { Services } from '@/services/types';

import { createQueryFilter } from './cacheEviction';

const STORAGE_KEY = 'queries';
const SAVE_DELAY_MS = 1000;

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
    state: {
      ...query.state,
      data: truncateToFirstPage(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'removed' ||
    (event.type === 'updated' && ['success', 'error', 'setState'].includes(event.action.type))
  );
}

/** A cache that was stored under another `cacheId` is discarded. */
export function createCachePersistence(
  queryClient: QueryClient,
  storage: Services['cacheStorage'],
  cacheId: string,
): CachePersistence {
  const queryCache = queryClient.getQueryCache();
  // The persister's own throttle is off, since it would dehydrate the whole cache on every event.
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeClient,
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: cacheId };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();
  let isDeleted = false;

  async function writeCache(shouldDehydrateQuery: (query: Query) => boolean): Promise<void> {
    if (!isDeleted) {
      await persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
    }
  }

  function saveCache(): Promise<void> {
    if (saveTimer !== undefined) {
      clearTimeout(saveTimer);
      saveTimer = undefined;
      // Created before the write, since no query is active once the app has unmounted.
      const queryFilter = createQueryFilter(queryCache.getAll());
      lastWrite = lastWrite.then(() => writeCache(queryFilter));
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
