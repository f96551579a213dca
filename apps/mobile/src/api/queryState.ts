import { normalizeError } from './errors';

/** The part of a TanStack Query result that screens render. */
export interface QueryState<TData> {
  data: TData | undefined;
  dataUpdatedAt: number;
  error: unknown;
  errorUpdatedAt?: number;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

export interface ListQueryState<TItem> extends QueryState<TItem[]> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

/** True when the record was removed or access to it ended, so its cached copy must not be shown. */
export function isUnavailable(query: { error: unknown }): boolean {
  const { status } = normalizeError(query.error);
  return status === 403 || status === 404;
}

/** As a `refetchOnMount` option, it leaves a query that live events keep current as it is. */
export function isInvalidated({ state }: { state: { isInvalidated: boolean } }): boolean {
  return state.isInvalidated;
}

/**
 * Uses `selectData` on `listQuery` when that list is newer than `query`, so that a detail opens at
 * once, and offline even if it was never opened before.
 */
export function withListFallback<TData, TItem>(
  query: QueryState<TData>,
  listQuery: QueryState<TItem[]>,
  selectData: (items: TItem[]) => TData | undefined,
): QueryState<TData> {
  const { data, dataUpdatedAt, error, isPaused, refetch } = query;
  const listData = listQuery.data && selectData(listQuery.data);
  if (listData === undefined || dataUpdatedAt >= listQuery.dataUpdatedAt) {
    return { data, dataUpdatedAt, error, isPaused, refetch };
  }
  return { data: listData, dataUpdatedAt: listQuery.dataUpdatedAt, error, isPaused, refetch };
}

/** Joins two queries into one state that has data once both do. */
export function combineQueries<TFirst, TSecond>(
  first: QueryState<TFirst>,
  second: QueryState<TSecond>,
): QueryState<[TFirst, TSecond]> {
  const [firstData, secondData] = [first.data, second.data];
  return {
    data: firstData === undefined || secondData === undefined ? undefined : [firstData, secondData],
    dataUpdatedAt: Math.min(first.dataUpdatedAt, second.dataUpdatedAt),
    error: first.error ?? second.error,
    isPaused: first.isPaused || second.isPaused,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
