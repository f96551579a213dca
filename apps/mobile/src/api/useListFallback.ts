import {
  notifyManager,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { QueryState } from './queryState';

type ListState = Query['state'];

function findRecord<TRecord extends { id: string }>(listState: ListState, id: string) {
  const { pages = [] } = (listState.data ?? {}) as Partial<InfiniteData<{ items: TRecord[] }>>;
  return pages.flatMap((page) => page.items).find((record) => record.id === id);
}

/**
 * Replaces the data of `query` with the row `id` of the newest cached list under `listQueryKey`,
 * if that list is newer. Any row on screen therefore opens at once, and offline.
 */
export function useListFallback<TRecord extends { id: string }>(
  query: QueryState<TRecord>,
  listQueryKey: QueryKey,
  id: string,
): QueryState<TRecord> {
  const { data, dataUpdatedAt, error, isPaused, refetch } = query;
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  const listState = useSyncExternalStore(subscribe, () =>
    cache
      .findAll({ queryKey: listQueryKey })
      .map(({ state }) => state)
      .filter((state) => state.dataUpdatedAt > dataUpdatedAt)
      .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
      .find((state) => findRecord(state, id)),
  );

  return {
    data: listState ? findRecord<TRecord>(listState, id) : data,
    dataUpdatedAt: listState?.dataUpdatedAt ?? dataUpdatedAt,
    error,
    isPaused,
    refetch,
  };
}
