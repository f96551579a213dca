import type { Permission } from '@roostdesk/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getBookingsOptions } from '@/features/bookings/hooks/bookingQueries';
import { getNotificationsOptions } from '@/features/notifications/hooks/notificationQueries';
import { getBalancesOptions, getUnpaidDuesOptions } from '@/features/payments/hooks/dueQueries';
import { getRoomsOptions } from '@/features/rooms/hooks/roomQueries';
import { getProfileOptions } from '@/features/settings/hooks/settingsQueries';
import { getWorkOptionsOptions } from '@/features/work/hooks/workOptionQueries';
import { prefetchList, prefetchRecord, type Prefetch } from '@/offline/prefetch';
import { useScope } from '@/session/scope';

/** The current data of a property, by the permission that reading it needs. */
function listPrefetches(propertyId: string): Partial<Record<Permission, Prefetch[]>> {
  return {
    do_own_work: [
      prefetchRecord(getWorkOptionsOptions(propertyId)),
      prefetchList(getNotificationsOptions()),
      prefetchRecord(getProfileOptions()),
    ],
    manage_inventory: [prefetchList(getRoomsOptions(propertyId))],
    manage_bookings: [prefetchList(getBookingsOptions(propertyId))],
    manage_payments: [
      prefetchList(getBalancesOptions(propertyId)),
      prefetchList(getUnpaidDuesOptions(propertyId)),
    ],
  };
}

/** Keeps the selected property's current data cached, so that unopened screens work offline. */
export function usePrefetches(): void {
  const queryClient = useQueryClient();
  const { propertyId, property } = useScope();
  const permissions = property?.permissions;

  useEffect(() => {
    if (!propertyId || !permissions) {
      return;
    }
    const prefetches = listPrefetches(propertyId);
    const stopFunctions = permissions
      .flatMap((permission) => prefetches[permission] ?? [])
      .map((startPrefetch) => startPrefetch(queryClient));
    return () => stopFunctions.forEach((stopPrefetch) => stopPrefetch());
  }, [permissions, propertyId, queryClient]);
}
