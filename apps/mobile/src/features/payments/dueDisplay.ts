import type { DueResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatMonth, formatShortMonth } from '@/utils/dateFormat';

const MAX_NAMED_DUE_COUNT = 2;

export type DueName = Pick<DueResponse, 'kind' | 'period' | 'description'>;

/** "January rent", "Advance", or a charge's own description. */
export function formatDueName({ kind, period, description }: DueName): string {
  if (kind === 'rent' && period) {
    return t('payments.monthRent', { month: formatMonth(period) });
  }
  // Only the amount that an existing tenant already owed has no description.
  return kind === 'advance' ? t('payments.advance') : (description ?? t('payments.earlierDues'));
}

/** A short summary of several dues: "Dec, Jan rent", "Advance, Jan rent" or "4 dues". */
export function formatDueList(dues: DueName[]): string {
  if (dues.length > MAX_NAMED_DUE_COUNT) {
    return t('payments.dueCount', { count: dues.length });
  }
  const names = dues.filter(({ kind }) => kind !== 'rent').map(formatDueName);
  const months = dues.flatMap(({ kind, period }) =>
    kind === 'rent' && period ? formatShortMonth(period) : [],
  );
  if (months.length > 0) {
    names.push(t('payments.monthRent', { month: months.join(', ') }));
  }
  return names.join(', ');
}
