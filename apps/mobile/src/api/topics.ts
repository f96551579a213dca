import type { QueryClient } from '@tanstack/react-query';

/** An area of server data. `tenancy` covers rooms, beds, bookings and notices. */
export type Topic =
  | 'properties'
  | 'team'
  | 'tenancy'
  | 'ledger'
  | 'expenses'
  | 'visits'
  | 'tasks'
  | 'tickets'
  | 'assets'
  | 'notifications';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      topics?: Topic[];
      /** Keeps the query's key and data out of the stored cache. */
      isMemoryOnly?: boolean;
    };
  }
}

/**
 * Refetches the queries that depend on `changedTopics`. A query without `meta.topics` depends on
 * every topic, and every query depends on `properties`, which carries names and permissions.
 */
export function invalidateTopics(queryClient: QueryClient, changedTopics: Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) =>
      changedTopics.some(
        (topic) => topic === 'properties' || (meta?.topics?.includes(topic) ?? true),
      ),
  });
}
