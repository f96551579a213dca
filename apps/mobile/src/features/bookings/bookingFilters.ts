import type { BookingResponse, BookingSource, BookingStatus } from '@roostdesk/contracts';

/** The statuses in which a booking holds its bed. */
export const CURRENT_STATUSES: BookingStatus[] = ['active', 'reserved', 'on_notice'];
export const ENDED_STATUSES: BookingStatus[] = ['exited', 'cancelled'];

export interface BookingFilters {
  status: BookingStatus | 'current';
  source: BookingSource | 'any';
}

export const DEFAULT_FILTERS: BookingFilters = { status: 'current', source: 'any' };

export function isCurrentBooking({ status }: BookingResponse): boolean {
  return CURRENT_STATUSES.includes(status);
}

/** True from check-in until the exit. */
export function isStaying({ status }: BookingResponse): boolean {
  return status === 'active' || status === 'on_notice';
}

export function getFilterStatuses({ status }: BookingFilters): BookingStatus[] {
  return status === 'current' ? CURRENT_STATUSES : [status];
}

/** True for the current bookings of one property. The server filters and pages any other list. */
export function isListLoadedWhole(
  propertyId: string | undefined,
  filters: BookingFilters,
): boolean {
  return (
    propertyId !== undefined &&
    getFilterStatuses(filters).every((status) => CURRENT_STATUSES.includes(status))
  );
}

export function filterBookings(
  bookings: BookingResponse[],
  filters: BookingFilters,
): BookingResponse[] {
  const statuses = getFilterStatuses(filters);
  return bookings.filter(
    ({ status, source }) =>
      statuses.includes(status) && (filters.source === 'any' || source === filters.source),
  );
}
