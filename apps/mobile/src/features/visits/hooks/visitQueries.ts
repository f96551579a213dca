import {
  acceptVisit,
  cancelVisit,
  closeVisit,
  createVisit,
  getVisitOptions,
  listVisits,
  listVisitsQueryKey,
  rescheduleVisit,
  type VisitCreate,
  type VisitOutcome,
  type VisitReschedule,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';
import { useScope } from '@/session/scope';
import { getToday } from '@/utils/dates';

import { FILTER_STATUSES, OPEN_STATUSES, type VisitFilter } from '../visitFilters';

/** A property's open visits are one query, which the caller narrows with `filterVisits`. */
export function getVisitsOptions(
  propertyId: string | undefined,
  filter: VisitFilter = 'requested',
) {
  const isOpenList = propertyId !== undefined && filter !== 'closed';
  const query = isOpenList
    ? { propertyId, status: OPEN_STATUSES }
    : {
        propertyId,
        status: FILTER_STATUSES[filter],
        scheduledOn: filter === 'today' ? getToday() : undefined,
      };
  return createListOptions({
    queryKey: listVisitsQueryKey({ query }),
    fetchPage: (page) => listVisits({ query: { ...query, ...page } }),
    topics: ['visits'],
    isLoadedWhole: isOpenList || filter === 'today',
  });
}

export function useVisitsQuery(filter: VisitFilter) {
  return useInfiniteQuery(getVisitsOptions(useScope().propertyId, filter));
}

export function useVisitQuery(id: string) {
  const visitQuery = useQuery({
    ...getVisitOptions({ path: { id } }),
    meta: { topics: ['visits'] },
  });
  return useListFallback(visitQuery, listVisitsQueryKey(), id);
}

export function useCreateVisitMutation() {
  return useApiMutation(['visits'], (options, body: VisitCreate) =>
    createVisit({ ...options, body }),
  );
}

export function useAcceptVisitMutation(id: string) {
  return useApiMutation(['visits'], (options) => acceptVisit({ ...options, path: { id } }));
}

export function useRescheduleVisitMutation(id: string) {
  return useApiMutation(['visits'], (options, body: VisitReschedule) =>
    rescheduleVisit({ ...options, path: { id }, body }),
  );
}

export function useCloseVisitMutation(id: string) {
  return useApiMutation(['visits'], (options, outcome: VisitOutcome) =>
    closeVisit({ ...options, path: { id }, body: { outcome } }),
  );
}

export function useCancelVisitMutation(id: string) {
  return useApiMutation(['visits'], (options) => cancelVisit({ ...options, path: { id } }));
}
