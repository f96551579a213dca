import {
  InfiniteQueryObserver,
  QueryObserver,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
  type QueryState,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import type { createListOptions } from '@/api/listOptions';
import { getErrorRefetchInterval } from '@/api/queryClient';
import { PREFETCH_THROTTLE_MS } from '@/api/refetchBatch';

const MAX_AGE_MS = 60 * 60 * 1000;

/** Loads a query and keeps it active, so that changes refetch it. Returns the stop function. */
export type Prefetch = (queryClient: QueryClient) => () => void;

interface ObservedQuery {
  state: QueryState<unknown, unknown>;
}

function exceedsMaxAge({ state }: ObservedQuery): boolean {
  return Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
}

function getRefetchInterval({ state: { error, isInvalidated } }: ObservedQuery): number | false {
  return error ? getErrorRefetchInterval(error) : isInvalidated && PREFETCH_THROTTLE_MS;
}

function createObserverOptions(meta: QueryMeta | undefined) {
  return {
    meta: { ...meta, isPrefetch: true },
    refetchInterval: getRefetchInterval,
    // Each new event connection refetches everything, so these only cover a blocked WebSocket.
    refetchOnMount: exceedsMaxAge,
    refetchOnReconnect: exceedsMaxAge,
    refetchOnWindowFocus: exceedsMaxAge,
  };
}

function ignoreResult(): void {}

export function prefetchList<TItem>(
  options: ReturnType<typeof createListOptions<TItem>>,
): Prefetch {
  return (client) =>
    new InfiniteQueryObserver(client, {
      ...options,
      ...createObserverOptions(options.meta),
    }).subscribe(ignoreResult);
}

export function prefetchRecord<TData, TError, TKey extends QueryKey>(
  options: QueryObserverOptions<TData, TError, TData, TData, TKey>,
): Prefetch {
  return (client) =>
    new QueryObserver(client, { ...options, ...createObserverOptions(options.meta) }).subscribe(
      ignoreResult,
    );
}
