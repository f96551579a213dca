import type { Query, QueryClient } from '@tanstack/react-query';

import { isRefusal, normalizeError } from './errors';

/** Merges a burst of events, and a write's response with the event that the write causes. */
const DEBOUNCE_MS = 80;
const MAX_DELAY_MS = 500;

interface Batch {
  queries: Set<Query>;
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

async function refetchQuery(queryClient: QueryClient, query: Query): Promise<void> {
  // A request in flight may predate the change. It is awaited and not cancelled, because frequent
  // changes on a slow connection would otherwise let no request finish.
  if (query.state.fetchStatus === 'fetching') {
    await Promise.allSettled([query.fetch()]);
  }
  void queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
  await waitForRefetch(queryClient, query);
}

function refetchQueries(queryClient: QueryClient, queries: Query[]): Promise<unknown> {
  return Promise.all(
    queries.map((query) => {
      const refetch = refetchQuery(queryClient, query);
      // A query without data shows nothing outdated, so the caller does not wait for it.
      return query.state.data === undefined ? undefined : refetch;
    }),
  );
}

function createBatch(queryClient: QueryClient): Batch {
  const queries = new Set<Query>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveCompletion: (refetches: Promise<unknown>) => void;
  const completion = new Promise((resolve) => (resolveCompletion = resolve));
  const deadlineTimer = setTimeout(closeBatch, MAX_DELAY_MS);

  function closeBatch() {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    openBatches.delete(queryClient);
    resolveCompletion(refetchQueries(queryClient, [...queries]));
  }

  function restartDebounce() {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(closeBatch, DEBOUNCE_MS);
  }

  return { queries, restartDebounce, completion };
}

/**
 * Invalidates `queries` together with those of adjacent calls. Resolves once the active ones hold
 * new data, which after a connection loss is after the reconnection.
 */
export async function scheduleRefetch(queryClient: QueryClient, queries: Query[]): Promise<void> {
  const batch = openBatches.get(queryClient) ?? createBatch(queryClient);
  openBatches.set(queryClient, batch);
  queries.forEach((query) => batch.queries.add(query));
  batch.restartDebounce();
  await batch.completion;
}
