import {
  InfiniteQueryObserver,
  QueryObserver,
  type QueryClient,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import type { createListOptions } from '@/api/listOptions';

const MAX_AGE_MS = 60 * 60 * 1000;

/** Loads a query and keeps it active, so that changes refetch it. Returns the stop function. */
export type Prefetch = (queryClient: QueryClient) => () => void;

function exceedsMaxAge({ state }: { state: { dataUpdatedAt: number } }): boolean {
  return Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
}

// Each new event connection refetches everything. These triggers only cover a blocked WebSocket.
const OBSERVER_OPTIONS = {
  refetchOnMount: exceedsMaxAge,
  refetchOnReconnect: exceedsMaxAge,
  refetchOnWindowFocus: exceedsMaxAge,
};

function ignoreResult(): void {}

export function prefetchList<TItem>(
  options: ReturnType<typeof createListOptions<TItem>>,
): Prefetch {
  return (client) =>
    new InfiniteQueryObserver(client, { ...options, ...OBSERVER_OPTIONS }).subscribe(ignoreResult);
}

export function prefetchRecord<TData, TError, TKey extends QueryKey>(
  options: QueryObserverOptions<TData, TError, TData, TData, TKey>,
): Prefetch {
  return (client) =>
    new QueryObserver(client, { ...options, ...OBSERVER_OPTIONS }).subscribe(ignoreResult);
}
