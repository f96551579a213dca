import type { Topic, TopicChange } from '@roostdesk/contracts';
import type { Query, QueryClient } from '@tanstack/react-query';

import { scheduleRefetch } from './refetchBatch';

export type { Topic };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      topics?: Topic[];
      /** Keeps the query's key and data out of the stored cache. */
      isMemoryOnly?: boolean;
      /** Marks an observer that belongs to the prefetch and not to a screen. */
      isPrefetch?: boolean;
    };
  }
}

/** Reads the `propertyId` parameter from a generated query key. */
export function getQueryPropertyId({ queryKey }: Query): string | undefined {
  return (queryKey[0] as { query?: { propertyId?: string } }).query?.propertyId;
}

/**
 * Every query depends on `properties`, which carries names and permissions. A query without
 * `meta.topics` depends on every topic except `notifications`.
 */
function isAffectedBy(query: Query, { topic, propertyId }: TopicChange): boolean {
  const queryPropertyId = getQueryPropertyId(query);
  if (propertyId && queryPropertyId && propertyId !== queryPropertyId) {
    return false;
  }
  return (
    topic === 'properties' || (query.meta?.topics?.includes(topic) ?? topic !== 'notifications')
  );
}

function findAffectedQueries(queryClient: QueryClient, changes: TopicChange[]): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => changes.some((change) => isAffectedBy(query, change)) });
}

/** Refetches the queries that the server's `changes` affect. */
export function invalidateChanges(queryClient: QueryClient, changes: TopicChange[]): Promise<void> {
  return scheduleRefetch(queryClient, findAffectedQueries(queryClient, changes), 'event');
}

/** Refetches the queries that depend on `changedTopics`, after a write by this app. */
export function invalidateTopics(queryClient: QueryClient, changedTopics: Topic[]): Promise<void> {
  const changes = changedTopics.map((topic) => ({ topic, propertyId: null }));
  const queries = findAffectedQueries(queryClient, changes);
  // A refetch that began before the write would show the user their change undone.
  void queryClient.cancelQueries({
    predicate: (query) => query.state.data !== undefined && queries.includes(query),
  });
  return scheduleRefetch(queryClient, queries, 'write');
}
