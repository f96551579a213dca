import type { VisitResponse, VisitStatus } from '@roostdesk/contracts';

import { getToday, toIndiaDate } from '@/utils/dates';

export const OPEN_STATUSES: VisitStatus[] = ['requested', 'accepted'];

export type VisitTab = 'requested' | 'accepted' | 'closed';
export type VisitFilter = VisitTab | 'today';

export const FILTER_STATUSES: Record<VisitFilter, VisitStatus[]> = {
  requested: ['requested'],
  accepted: ['accepted'],
  closed: ['closed', 'cancelled'],
  today: OPEN_STATUSES,
};

export function isOpenVisit(visit: VisitResponse): boolean {
  return OPEN_STATUSES.includes(visit.status);
}

export function isScheduledToday(visit: VisitResponse): boolean {
  return toIndiaDate(visit.scheduledAt) === getToday();
}

export function filterVisits(visits: VisitResponse[], filter: VisitFilter): VisitResponse[] {
  const matchingVisits = visits.filter(({ status }) => FILTER_STATUSES[filter].includes(status));
  return filter === 'today' ? matchingVisits.filter(isScheduledToday) : matchingVisits;
}
