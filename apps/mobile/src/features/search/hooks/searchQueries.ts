import { searchRecords, type BookingResponse } from '@roostdesk/contracts';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getBookingsOptions } from '@/features/bookings/hooks/bookingQueries';
import { useScope } from '@/session/scope';

export function useSearchQuery(text: string) {
  const body = { query: text, propertyId: useScope().propertyId };

  return useQuery({
    queryKey: ['searchRecords', body],
    queryFn: async ({ signal }) => (await searchRecords({ body, signal })).data,
    // A failure falls back to the cached tenants at once.
    retry: false,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** Returns a function that reads the current bookings of the selected properties from the cache. */
export function useGetCachedBookings(): () => BookingResponse[] {
  const queryClient = useQueryClient();
  const { propertyId, getPermittedProperties } = useScope();

  return () => {
    // Under "All properties", propertyId is undefined and addresses the combined list.
    const listIds = [propertyId, ...getPermittedProperties('manage_bookings').map(({ id }) => id)];
    const bookings = listIds
      .flatMap((id) => queryClient.getQueryData(getBookingsOptions(id).queryKey)?.pages ?? [])
      .flatMap((page) => page.items);
    return [...new Map(bookings.map((booking) => [booking.id, booking])).values()];
  };
}
