import type { ExpenseResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';

import { toPeriod } from '@/utils/dates';

/** Closes an expense form, and shows the month that lists the saved expense. */
export function returnToExpenses({ spentOn }: ExpenseResponse): void {
  router.dismissTo(`/more/expenses?month=${toPeriod(spentOn)}`);
}
