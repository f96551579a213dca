import {
  notifyManager,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { isUnavailable, type QueryState } from './queryState';

function getPageItems<TRecord>(listData: unknown): TRecord[] {
  const { pages = [] } = listData as Partial<InfiniteData<{ items: TRecord[] }>>;
  return pages.flatMap((page) => page.items);
}

/**
 * Replaces the data of `query` with the row `id` of the newest cached list under `listQueryKey`,
 * if that list is newer. Any row on screen therefore opens at once, and offline.
 */
export function useListFallback<TRecord extends { id: string }>(
  query: QueryState<TRecord>,
  listQueryKey: QueryKey,
  id: string,
  getRecords: (listData: unknown) => TRecord[] = getPageItems,
): QueryState<TRecord> {
  const { data, dataUpdatedAt, error, errorUpdatedAt = Infinity, isPaused, refetch } = query;
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  const findRecord = (state: Query['state']) =>
    getRecords(state.data).find((record) => record.id === id);
  const listState = useSyncExternalStore(subscribe, () =>
    cache
      .findAll({ queryKey: listQueryKey })
      .map(({ state }) => state)
      .filter((state) => state.dataUpdatedAt > dataUpdatedAt)
      .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
      .find(findRecord),
  );
  // A task or ticket is listed again when it is assigned back to a staff member.
  const isAccessRestored = isUnavailable(query) && (listState?.dataUpdatedAt ?? 0) > errorUpdatedAt;

  return {
    data: listState ? findRecord(listState) : data,
    dataUpdatedAt: listState?.dataUpdatedAt ?? dataUpdatedAt,
    error: isAccessRestored ? null : error,
    errorUpdatedAt,
    isPaused,
    refetch,
  };
}
