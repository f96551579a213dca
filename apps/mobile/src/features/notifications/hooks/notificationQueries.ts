import {
  getNotificationSummaryOptions,
  listNotifications,
  listNotificationsQueryKey,
  markNotificationsRead,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { isInvalidated } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';

export function getNotificationsOptions() {
  return createListOptions({
    queryKey: listNotificationsQueryKey(),
    fetchPage: (query) => listNotifications({ query }),
    topics: ['notifications'],
    isLoadedWhole: false,
  });
}

export function useNotificationsQuery() {
  return useInfiniteQuery(getNotificationsOptions());
}

export function useUnreadCount(): number | undefined {
  const query = useQuery({
    ...getNotificationSummaryOptions(),
    meta: { topics: ['notifications'] },
    // Every tab mounts a bell of its own.
    refetchOnMount: isInvalidated,
  });
  return query.data?.unreadCount;
}

/** Takes the ids to mark, or null for the whole inbox. */
export function useMarkReadMutation() {
  return useApiMutation(['notifications'], (_options, ids: string[] | null) =>
    markNotificationsRead({ body: { ids } }),
  );
}
