import type { DueResponse } from '@roostdesk/contracts';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { shiftPeriod } from '@/utils/dates';
import { PAISE_PER_RUPEE } from '@/utils/money';

/** Counts the days from `date` to the end of its month, both included. */
export function countRemainingDays(date: string): number {
  const day = parseISO(date);
  return getDaysInMonth(day) - day.getDate() + 1;
}

/** Returns the rent for `dayCount` days of the month of `date`, in paise. A part month is whole rupees. */
export function prorateRent(rentPaise: number, dayCount: number, date: string): number {
  const monthDayCount = getDaysInMonth(parseISO(date));
  if (dayCount === monthDayCount) {
    return rentPaise;
  }
  const rupees = (rentPaise * dayCount) / (monthDayCount * PAISE_PER_RUPEE);
  return Math.round(rupees) * PAISE_PER_RUPEE;
}

export function getRentDueDate(period: string, rentDueDay: number): string {
  return `${period}-${String(rentDueDay).padStart(2, '0')}`;
}

/** Returns the first month from `firstBillingPeriod` that has no rent among `dues`. */
export function getNextRentPeriod(firstBillingPeriod: string, dues: DueResponse[]): string {
  const billedPeriods = dues.filter(({ kind }) => kind === 'rent').map(({ period }) => period);
  let period = firstBillingPeriod;
  while (billedPeriods.includes(period)) {
    period = shiftPeriod(period, 1);
  }
  return period;
}
