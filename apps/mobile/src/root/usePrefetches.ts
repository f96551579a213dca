import type { Permission } from '@roostdesk/contracts';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAssetsOptions } from '@/features/assets/hooks/assetQueries';
import { getBookingsOptions } from '@/features/bookings/hooks/bookingQueries';
import { getDashboardQueryOptions } from '@/features/dashboard/hooks/dashboardQueries';
import { getNoticesOptions } from '@/features/notices/hooks/noticeQueries';
import { getNotificationsOptions } from '@/features/notifications/hooks/notificationQueries';
import {
  getBalancesOptions,
  getMonthTotalsOptions,
  getUnpaidDuesOptions,
} from '@/features/payments/hooks/dueQueries';
import { getRoomsOptions } from '@/features/rooms/hooks/roomQueries';
import { getBedSyncOptions } from '@/features/rooms/hooks/syncQueries';
import { getProfileOptions } from '@/features/settings/hooks/settingsQueries';
import { getCurrentTasksOptions, getProgressOptions } from '@/features/tasks/hooks/taskQueries';
import { getTicketsOptions } from '@/features/tickets/hooks/ticketQueries';
import { getVisitsOptions } from '@/features/visits/hooks/visitQueries';
import { getWorkOptionsOptions } from '@/features/work/hooks/workOptionQueries';
import { prefetchList, prefetchRecord, type Prefetch } from '@/offline/prefetch';
import { useScope } from '@/session/scope';
import { toPeriod } from '@/utils/dates';

/** The current data of a property, by the permission that reading it needs. */
function getPropertyPrefetches(
  propertyId: string,
  today: string,
): Partial<Record<Permission, Prefetch[]>> {
  return {
    do_own_work: [
      prefetchList(getCurrentTasksOptions(propertyId)),
      prefetchList(getTicketsOptions(propertyId)),
      prefetchRecord(getWorkOptionsOptions(propertyId)),
    ],
    manage_work: [prefetchRecord(getProgressOptions({ propertyId, day: today }))],
    manage_inventory: [
      prefetchList(getRoomsOptions(propertyId)),
      prefetchRecord(getBedSyncOptions(propertyId)),
      prefetchList(getAssetsOptions(propertyId)),
    ],
    manage_bookings: [prefetchList(getBookingsOptions(propertyId))],
    manage_visits: [prefetchList(getVisitsOptions(propertyId))],
    manage_notices: [prefetchList(getNoticesOptions(propertyId))],
    manage_payments: [
      prefetchList(getBalancesOptions(propertyId)),
      prefetchList(getUnpaidDuesOptions(propertyId)),
      prefetchRecord(getMonthTotalsOptions(propertyId, toPeriod(today))),
    ],
    view_reports: [prefetchRecord(getDashboardQueryOptions(propertyId))],
  };
}

function startPrefetches(queryClient: QueryClient, prefetches: Prefetch[]): () => void {
  const stopFunctions = prefetches.map((startPrefetch) => startPrefetch(queryClient));
  return () => stopFunctions.forEach((stopPrefetch) => stopPrefetch());
}

/** Keeps the user's and the selected property's data cached, so unopened screens work offline. */
export function usePrefetches(): void {
  const queryClient = useQueryClient();
  const { propertyId, property, today } = useScope();
  const permissions = property?.permissions;

  useEffect(() => {
    if (propertyId && permissions) {
      const prefetchesByPermission = getPropertyPrefetches(propertyId, today);
      const prefetches = permissions.flatMap((name) => prefetchesByPermission[name] ?? []);
      return startPrefetches(queryClient, prefetches);
    }
  }, [permissions, propertyId, queryClient, today]);

  useEffect(
    () =>
      startPrefetches(queryClient, [
        prefetchList(getNotificationsOptions()),
        prefetchRecord(getProfileOptions()),
      ]),
    [queryClient],
  );
}
