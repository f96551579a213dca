import type { NoticeResponse, NoticeStatus } from '@roostdesk/contracts';

import { getToday } from '@/utils/dates';

export const NOTICE_FILTERS = ['open', 'submitted', 'exited', 'closed'] as const;

export type NoticeFilter = (typeof NOTICE_FILTERS)[number];

export const FILTER_STATUSES: Record<NoticeFilter, NoticeStatus[]> = {
  open: ['submitted', 'approved'],
  submitted: ['submitted'],
  exited: ['exited'],
  closed: ['rejected', 'withdrawn'],
};

export function isOpenStatus(status: NoticeStatus): status is 'submitted' | 'approved' {
  return FILTER_STATUSES.open.includes(status);
}

export function isOpenFilter(filter: NoticeFilter): boolean {
  return FILTER_STATUSES[filter].every(isOpenStatus);
}

export function isExitDue({ status, exitDate }: NoticeResponse): boolean {
  return status === 'approved' && exitDate <= getToday();
}

/** Open notices are ordered with submitted ones first, and then by exit date. */
export function filterNotices(notices: NoticeResponse[], filter: NoticeFilter): NoticeResponse[] {
  const statuses = FILTER_STATUSES[filter];
  const matches = notices.filter(({ status }) => statuses.includes(status));
  if (!isOpenFilter(filter)) {
    return matches;
  }
  return matches.sort(
    (first, second) =>
      statuses.indexOf(first.status) - statuses.indexOf(second.status) ||
      Date.parse(first.exitDate) - Date.parse(second.exitDate),
  );
}
