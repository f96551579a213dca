import {
  cancelBooking,
  checkInBooking,
  createBooking,
  getBookingOptions,
  listBookingHistory,
  listBookingHistoryQueryKey,
  listBookings,
  listBookingsQueryKey,
  swapBeds,
  transferBed,
  updateBooking,
  type BookingCancel,
  type BookingCreate,
  type BookingUpdate,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';

import {
  DEFAULT_FILTERS,
  getFilterStatuses,
  isListLoadedWhole,
  type BookingFilters,
} from '../bookingFilters';

/** A property's current bookings are one query, which the caller narrows with `filterBookings`. */
export function getBookingsOptions(propertyId: string | undefined, filters = DEFAULT_FILTERS) {
  const isLoadedWhole = isListLoadedWhole(propertyId, filters);
  const serverFilters = isLoadedWhole ? DEFAULT_FILTERS : filters;
  const query = {
    propertyId,
    status: getFilterStatuses(serverFilters),
    source: serverFilters.source === 'any' ? undefined : [serverFilters.source],
  };
  return createListOptions({
    queryKey: listBookingsQueryKey({ query }),
    fetchPage: (page) => listBookings({ query: { ...query, ...page } }),
    topics: ['tenancy', 'ledger'],
    isLoadedWhole,
  });
}

export function useBookingsQuery(propertyId: string | undefined, filters?: BookingFilters) {
  return useInfiniteQuery(getBookingsOptions(propertyId, filters));
}

export function useBookingQuery(id: string) {
  const bookingQuery = useQuery({
    ...getBookingOptions({ path: { id } }),
    enabled: id !== '',
    meta: { topics: ['tenancy', 'ledger'] },
  });
  return useListFallback(bookingQuery, listBookingsQueryKey(), id);
}

export function useBookingHistoryQuery(id: string) {
  return useInfiniteQuery(
    createListOptions({
      queryKey: listBookingHistoryQueryKey({ path: { id } }),
      fetchPage: (query) => listBookingHistory({ path: { id }, query }),
      topics: ['tenancy', 'ledger'],
      isLoadedWhole: false,
    }),
  );
}

export function useCreateBookingMutation() {
  return useApiMutation(['tenancy', 'ledger'], (options, body: BookingCreate) =>
    createBooking({ ...options, body }),
  );
}

export function useUpdateBookingMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (_options, body: BookingUpdate) =>
    updateBooking({ path: { id }, body }),
  );
}

export function useCheckInMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (options) =>
    checkInBooking({ ...options, path: { id } }),
  );
}

export function useTransferBedMutation(id: string) {
  return useApiMutation(['tenancy'], (options, bedId: string) =>
    transferBed({ ...options, path: { id }, body: { bedId } }),
  );
}

export function useSwapBedsMutation(id: string) {
  return useApiMutation(['tenancy'], (options, otherBookingId: string) =>
    swapBeds({ ...options, path: { id }, body: { otherBookingId } }),
  );
}

export function useCancelBookingMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (options, body: BookingCancel) =>
    cancelBooking({ ...options, path: { id }, body }),
  );
}
