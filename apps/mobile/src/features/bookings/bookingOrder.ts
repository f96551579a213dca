import type { BookingResponse } from '@roostdesk/contracts';

import type { BookingFilters } from './bookingFilters';

function sortByKey(
  bookings: BookingResponse[],
  getKey: (booking: BookingResponse) => string,
): BookingResponse[] {
  return bookings
    .map((booking) => ({ booking, key: getKey(booking) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ booking }) => booking);
}

export function sortByTenantName(bookings: BookingResponse[]): BookingResponse[] {
  return sortByKey(bookings, ({ tenantName }) => tenantName.toLowerCase());
}

/** Arrivals and departures are ordered soonest first, and any other list by name. */
export function sortCurrentBookings(
  bookings: BookingResponse[],
  { status }: BookingFilters,
): BookingResponse[] {
  return status === 'reserved' || status === 'on_notice'
    ? sortByKey(bookings, (booking) => booking.expectedExitDate ?? booking.checkInDate)
    : sortByTenantName(bookings);
}
