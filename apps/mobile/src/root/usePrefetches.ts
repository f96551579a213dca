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
import {
  getCurrentTasksOptions,
  getDayTasksOptions,
  getProgressOptions,
} from '@/features/tasks/hooks/taskQueries';
import { getTicketsOptions } from '@/features/tickets/hooks/ticketQueries';
import { TICKET_KINDS } from '@/features/tickets/ticketDisplay';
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

/** The first page of each "All properties" list, since a whole portfolio is too large to hold. */
function getPortfolioPrefetches(today: string): Prefetch[] {
  const propertyId = undefined;
  return [
    prefetchRecord(getDashboardQueryOptions(propertyId)),
    prefetchList(getBalancesOptions(propertyId, 'unpaid')),
    prefetchList(getBalancesOptions(propertyId, 'overdue')),
    prefetchRecord(getMonthTotalsOptions(propertyId, toPeriod(today))),
    prefetchList(getBookingsOptions(propertyId)),
    prefetchList(getNoticesOptions(propertyId)),
    prefetchList(getVisitsOptions(propertyId, 'requested')),
    prefetchList(getVisitsOptions(propertyId, 'accepted')),
    prefetchList(getVisitsOptions(propertyId, 'today')),
    prefetchList(getRoomsOptions(propertyId)),
    prefetchList(getAssetsOptions(propertyId)),
    prefetchRecord(getProgressOptions({ propertyId, day: today })),
    ...(['housekeeping', 'maintenance'] as const).map((module) =>
      prefetchList(getDayTasksOptions({ propertyId, module, assignee: undefined }, today)),
    ),
    prefetchList(getTicketsOptions(propertyId)),
    ...TICKET_KINDS.map((kind) =>
      prefetchList(getTicketsOptions(propertyId, { status: 'current', kind })),
    ),
  ];
}

function startPrefetches(queryClient: QueryClient, prefetches: Prefetch[]): () => void {
  const stopFunctions = prefetches.map((startPrefetch) => startPrefetch(queryClient));
  return () => stopFunctions.forEach((stopPrefetch) => stopPrefetch());
}

/** Keeps the user's and the selected properties' data cached, so unopened screens work offline. */
export function usePrefetches(): void {
  const queryClient = useQueryClient();
  const { propertyId, property, isAllProperties, today } = useScope();
  const permissions = property?.permissions;

  useEffect(() => {
    if (isAllProperties) {
      return startPrefetches(queryClient, getPortfolioPrefetches(today));
    }
    if (propertyId && permissions) {
      const prefetchesByPermission = getPropertyPrefetches(propertyId, today);
      const prefetches = permissions.flatMap((name) => prefetchesByPermission[name] ?? []);
      return startPrefetches(queryClient, prefetches);
    }
  }, [isAllProperties, permissions, propertyId, queryClient, today]);

  useEffect(
    () =>
      startPrefetches(queryClient, [
        prefetchList(getNotificationsOptions()),
        prefetchRecord(getProfileOptions()),
      ]),
    [queryClient],
  );
}
