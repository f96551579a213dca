import type { AuditEventResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatShortDate } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { formatPhoneNumber } from '@/utils/phone';

const CHANGEABLE_FIELDS = [
  { key: 'tenantName', previousKey: 'previousTenantName', formatValue: String },
  { key: 'tenantPhone', previousKey: 'previousTenantPhone', formatValue: formatPhoneNumber },
  { key: 'checkInDate', previousKey: 'previousCheckInDate', formatValue: formatShortDate },
  { key: 'rent', previousKey: 'previousRent', formatValue: formatAmount },
  { key: 'advance', previousKey: 'previousAdvance', formatValue: formatAmount },
  { key: 'firstRentAmount', previousKey: 'previousFirstRentAmount', formatValue: formatAmount },
  { key: 'noticeDate', previousKey: 'previousNoticeDate', formatValue: formatShortDate },
  { key: 'exitDate', previousKey: 'previousExitDate', formatValue: formatShortDate },
  { key: 'amount', previousKey: 'previousAmount', formatValue: formatAmount },
] as const;

/** One line for each field whose value in `details` differs from its previous value. */
export function describeChanges(details: AuditEventResponse['details']): string {
  return CHANGEABLE_FIELDS.flatMap(({ key, previousKey, formatValue }) => {
    const [current, previous] = [details[key], details[previousKey]];
    if (!current || !previous || current === previous) {
      return [];
    }
    return t(`history.changes.${key}`, {
      previous: formatValue(previous),
      current: formatValue(current),
    });
  }).join('\n');
}
