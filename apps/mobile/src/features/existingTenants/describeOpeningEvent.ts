import type { AuditEventResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatAmount } from '@/utils/money';

type OpeningAction = 'existing_tenant_added' | 'advance_held_corrected' | 'opening_due_corrected';

/** Returns the history title of an event about an existing tenant's opening balances. */
export function describeOpeningEvent(
  action: OpeningAction,
  details: AuditEventResponse['details'],
): string {
  const formatDetail = (name: string) => formatAmount(details[name] ?? '0');

  return t(`existingTenants.history.${action}`, {
    advanceHeld: formatDetail('advanceHeld'),
    outstandingAmount: formatDetail('outstandingAmount'),
    amount: formatDetail('amount'),
    previousAmount: formatDetail('previousAmount'),
  });
}
