import type { BookingResponse, SettlementResponse } from '@roostdesk/contracts';

import { prorateRent } from '@/features/bookings/rentCalculations';
import { countDaysBetween, toPeriod } from '@/utils/dates';
import { toDecimal, toPaise } from '@/utils/money';

export interface Proration {
  kind: 'deduction' | 'waiver';
  amount: string;
  stayedDayCount: number;
  /** The exit date that `amount` was calculated for. */
  exitedOn: string;
}

/** Returns the adjustment that charges the month of the exit by days stayed, if there is one. */
export function suggestProration(
  booking: BookingResponse,
  settlement: SettlementResponse,
): Proration | null {
  const { exitedOn, lastRent } = settlement;
  const period = toPeriod(exitedOn);
  if (period < booking.firstBillingPeriod || exitedOn < booking.checkInDate) {
    return null;
  }
  const isCheckInMonth = period === toPeriod(booking.checkInDate);
  const firstDate = isCheckInMonth ? booking.checkInDate : `${period}-01`;
  const stayedDayCount = countDaysBetween(firstDate, exitedOn) + 1;
  // The rent may have changed since the month was billed. A first rent may already be prorated.
  const monthlyRent = lastRent && !isCheckInMonth ? lastRent.amount : booking.rent;
  const stayPaise = prorateRent(toPaise(monthlyRent), stayedDayCount, exitedOn);
  const owedPaise = Math.max(stayPaise - toPaise(lastRent?.paidAmount ?? '0'), 0);

  // The exit waives a rent due that is dated after it, which leaves the month unbilled.
  const isBilled = lastRent !== null && lastRent.dueDate <= exitedOn;
  const paise = isBilled ? toPaise(lastRent.balance) - owedPaise : owedPaise;
  if (paise <= 0) {
    return null;
  }
  return {
    kind: isBilled ? 'waiver' : 'deduction',
    amount: toDecimal(paise),
    stayedDayCount,
    exitedOn,
  };
}
