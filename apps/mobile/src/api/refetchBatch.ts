import type { Query, QueryClient } from '@tanstack/react-query';

import { isRefusal, normalizeError } from './errors';

/** Merges a burst of events, and a write's response with the event that the write causes. */
const DEBOUNCE_MS = 80;
const MAX_DELAY_MS = 500;
/** Events refetch a query that no screen shows at most once in this interval. */
export const PREFETCH_THROTTLE_MS = 60_000;

/** A `write` by this app, or an `event` from the server. */
type RefetchCause = 'write' | 'event';

interface Batch {
  causeByQuery: Map<Query, RefetchCause>;
  restartDebounce(): void;
  completion: Promise<unknown>;
}

const openBatches = new WeakMap<QueryClient, Batch>();

/** True while a screen or the prefetch holds data that a refetch has yet to replace. */
function isAwaitingRefetch(query: Query): boolean {
  const { error, isInvalidated } = query.state;
  return query.isActive() && isInvalidated && !isRefusal(normalizeError(error));
}

function waitForRefetch(queryClient: QueryClient, query: Query): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfCurrent() {
      if (!isAwaitingRefetch(query)) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfCurrent);
    resolveIfCurrent();
  });
}

export function isOnScreen({ observers }: Query): boolean {
  return observers.some(({ options }) => !options.meta?.isPrefetch);
}

function isThrottled(query: Query): boolean {
  return !isOnScreen(query) && Date.now() - query.state.dataUpdatedAt < PREFETCH_THROTTLE_MS;
}

async function refetchQuery(
  queryClient: QueryClient,
  query: Query,
  cause: RefetchCause,
): Promise<void> {
  // A request in flight may predate the change. It is awaited and not cancelled, because frequent
  // changes on a slow connection would otherwise let no request finish.
  if (query.state.fetchStatus === 'fetching') {
    await Promise.allSettled([query.fetch()]);
  }
  if (cause === 'event' && isThrottled(query)) {
    // The prefetch's refetchInterval loads it later, or else the next screen that shows it.
    query.invalidate();
    return;
  }
  void queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
  await waitForRefetch(queryClient, query);
}

function refetchQueries(
  queryClient: QueryClient,
  causeByQuery: Batch['causeByQuery'],
): Promise<unknown> {
  return Promise.all(
    Array.from(causeByQuery, ([query, cause]) => {
      const refetch = refetchQuery(queryClient, query, cause);
      // A query without data shows nothing outdated, so the caller does not wait for it.
      return query.state.data === undefined ? undefined : refetch;
    }),
  );
}

function createBatch(queryClient: QueryClient): Batch {
  const causeByQuery = new Map<Query, RefetchCause>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveCompletion: (refetches: Promise<unknown>) => void;
  const completion = new Promise((resolve) => (resolveCompletion = resolve));
  const deadlineTimer = setTimeout(closeBatch, MAX_DELAY_MS);

  function closeBatch() {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    openBatches.delete(queryClient);
    resolveCompletion(refetchQueries(queryClient, causeByQuery));
  }

  function restartDebounce() {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(closeBatch, DEBOUNCE_MS);
  }

  return { causeByQuery, restartDebounce, completion };
}

/**
 * Invalidates `queries` together with those of adjacent calls. After a write, it resolves once the
 * active ones hold new data, which after a connection loss is after the reconnection.
 */
export async function scheduleRefetch(
  queryClient: QueryClient,
  queries: Query[],
  cause: RefetchCause,
): Promise<void> {
  const batch = openBatches.get(queryClient) ?? createBatch(queryClient);
  openBatches.set(queryClient, batch);
  for (const query of queries) {
    if (batch.causeByQuery.get(query) !== 'write') {
      batch.causeByQuery.set(query, cause);
    }
  }
  batch.restartDebounce();
  await batch.completion;
}
