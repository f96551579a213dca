import { setTestClock } from '@/testing/clock';

import { formatDateTime, formatShortDate } from './dateFormat';
import { getToday, shiftDate } from './dates';

setTestClock('2027-01-31T19:00:00Z');

it('uses the date in India for today', () => {
  expect(getToday()).toBe('2027-02-01');
});

it('formats a timestamp in India time', () => {
  expect(formatDateTime('2027-02-02T05:30:00Z')).toBe('Tomorrow, 11:00 am');
});

it('includes the year of a distant date', () => {
  expect(formatShortDate('2025-04-03')).toBe('3 Apr 2025');
});

it('shifts a date across a daylight saving change in the phone’s zone', () => {
  expect(shiftDate('2027-03-13', 2)).toBe('2027-03-15');
});
