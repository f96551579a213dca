/** Decides which queries the stored cache keeps. */
import type { Query } from '@tanstack/react-query';

import { isUnavailable } from '@/api/queryState';

const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;
/** In characters of JSON. It bounds how long a save or a restore blocks the JavaScript thread. */
export const MAX_CACHE_SIZE = 2_000_000;

const sizeByState = new WeakMap<Query['state'], number>();

function measureQuery({ state }: Query): number {
  const size = sizeByState.get(state) ?? JSON.stringify(state.data).length;
  sizeByState.set(state, size);
  return size;
}

/** A query stays storable after a failed refetch. */
function isStorable({ state, meta }: Query): boolean {
  return state.data !== undefined && !isUnavailable(state) && !meta?.isMemoryOnly;
}

/** Orders the active queries first, and the others from newest to oldest. */
function comparePriority(first: Query, second: Query): number {
  return (
    Number(second.isActive()) - Number(first.isActive()) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/**
 * Age is measured from the newest data, so that a long time offline evicts nothing. A timestamp in
 * the future comes from a wrong clock setting and must not make all other data look old.
 */
function getRetentionStart(queries: Query[]): number {
  const newestUpdatedAt = Math.max(...queries.map(({ state }) => state.dataUpdatedAt));
  return Math.min(newestUpdatedAt, Date.now()) - RETENTION_MS;
}

/** Keeps what a screen or the prefetch uses, and the newest other queries that fit the limits. */
export function createQueryFilter(allQueries: Query[]): (query: Query) => boolean {
  const queries = allQueries.filter(isStorable).sort(comparePriority);
  const retentionStart = getRetentionStart(queries);
  const retainedQueries = new Set<Query>();
  let totalSize = 0;

  for (const query of queries) {
    totalSize += measureQuery(query);
    const exceedsLimits = totalSize > MAX_CACHE_SIZE || query.state.dataUpdatedAt < retentionStart;
    if (exceedsLimits && !query.isActive()) {
      break;
    }
    retainedQueries.add(query);
  }
  return (query) => retainedQueries.has(query) && isStorable(query);
}
