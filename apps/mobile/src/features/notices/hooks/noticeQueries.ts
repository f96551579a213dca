import {
  approveNotice,
  completeExit,
  createNotice,
  getNoticeOptions,
  getSettlementOptions,
  listNotices,
  listNoticesQueryKey,
  rejectNotice,
  updateNotice,
  withdrawNotice,
  type BookingResponse,
  type ExitComplete,
  type GetSettlementData,
  type NoticeCreate,
  type NoticeResponse,
  type NoticeUpdate,
} from '@roostdesk/contracts';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/api/connectivity';
import { createListOptions } from '@/api/listOptions';
import { isInvalidated } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';
import { isStaying } from '@/features/bookings/bookingFilters';
import { useScope } from '@/session/scope';

import { FILTER_STATUSES, isOpenFilter, type NoticeFilter } from '../noticeFilters';

/** The open notices are one query, which the caller narrows with `filterNotices`. */
export function getNoticesOptions(propertyId: string | undefined, filter: NoticeFilter = 'open') {
  const isOpen = isOpenFilter(filter);
  const query = { propertyId, status: FILTER_STATUSES[isOpen ? 'open' : filter] };
  return createListOptions({
    queryKey: listNoticesQueryKey({ query }),
    fetchPage: (page) => listNotices({ query: { ...query, ...page } }),
    topics: ['tenancy'],
    isLoadedWhole: isOpen,
  });
}

export function useNoticesQuery(propertyId: string | undefined, filter?: NoticeFilter) {
  return useInfiniteQuery(getNoticesOptions(propertyId, filter));
}

/** Reads the prefetched list, which for a portfolio takes several requests to reload. */
export function useOpenNotices(): NoticeResponse[] | undefined {
  const options = getNoticesOptions(useScope().propertyId);
  return useInfiniteQuery({ ...options, refetchOnMount: isInvalidated }).data;
}

export function useNoticeQuery(id: string) {
  const noticeQuery = useQuery({
    ...getNoticeOptions({ path: { id } }),
    meta: { topics: ['tenancy'] },
  });
  return useListFallback(noticeQuery, listNoticesQueryKey(), id);
}

export function useOpenBookingNotice(booking: BookingResponse): NoticeResponse | undefined {
  const { isAllProperties } = useScope();
  const { data } = useInfiniteQuery({
    ...getNoticesOptions(isAllProperties ? undefined : booking.propertyId),
    enabled: isStaying(booking),
    refetchOnMount: isInvalidated,
  });
  return isStaying(booking) ? data?.find(({ bookingId }) => bookingId === booking.id) : undefined;
}

export function useSettlementQuery(id: string, query?: GetSettlementData['query']) {
  const isOnline = useIsOnline();
  return useQuery({
    ...getSettlementOptions({ path: { id }, query }),
    // Each input has its own result, and none may be shown again without asking the server.
    gcTime: 0,
    staleTime: 0,
    // Offline, the figures for the previous input would stay on screen as if they were current.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { topics: ['tenancy', 'ledger'], isMemoryOnly: true },
  });
}

export function useCreateNoticeMutation() {
  return useApiMutation(['tenancy'], (options, body: NoticeCreate) =>
    createNotice({ ...options, body }),
  );
}

export function useUpdateNoticeMutation(id: string) {
  return useApiMutation(['tenancy'], (_options, body: NoticeUpdate) =>
    updateNotice({ path: { id }, body }),
  );
}

export function useApproveNoticeMutation(id: string) {
  return useApiMutation(['tenancy'], (options) => approveNotice({ ...options, path: { id } }));
}

export function useRejectNoticeMutation(id: string) {
  return useApiMutation(['tenancy'], (options, reason: string) =>
    rejectNotice({ ...options, path: { id }, body: { reason } }),
  );
}

export function useWithdrawNoticeMutation(id: string) {
  return useApiMutation(['tenancy'], (options) => withdrawNotice({ ...options, path: { id } }));
}

export function useCompleteExitMutation(id: string) {
  return useApiMutation(['tenancy', 'ledger'], (options, body: ExitComplete) =>
    completeExit({ ...options, path: { id }, body }),
  );
}
