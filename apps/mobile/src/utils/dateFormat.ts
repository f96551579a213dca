import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import i18next, { t } from 'i18next';

import { countDaysBetween, getToday, toIndiaDate, toWallTime } from './dates';

const DAY_PERIODS = [
  { name: 'lateNight', endTime: '04:00' },
  { name: 'morning', endTime: '12:00' },
  { name: 'afternoon', endTime: '16:00' },
  { name: 'evening', endTime: '20:00' },
] as const;

/** Formats a date, period or wall time with a date-fns `pattern`, in the app's language. */
export function formatWithPattern(value: string, pattern: string): string {
  return format(parseISO(value), pattern, { locale: i18next.language === 'hi' ? hi : enUS });
}

/** Within half a year of today, a day and month identify a date without its year. */
function isNearToday(value: string): boolean {
  return Math.abs(countDaysBetween(getToday(), value)) <= 180;
}

/** "20 Jan 2027" */
export function formatDate(date: string): string {
  return formatWithPattern(date, t('datePatterns.withYear'));
}

/** "20 Jan", with the year when it is far from today. */
export function formatShortDate(date: string): string {
  return isNearToday(date)
    ? formatWithPattern(date, t('datePatterns.withoutYear'))
    : formatDate(date);
}

/** "Today", "Tomorrow", "Yesterday", or else the result of `formatOtherDate`. */
export function formatRelativeDate(date: string, formatOtherDate = formatShortDate): string {
  switch (countDaysBetween(getToday(), date)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return formatOtherDate(date);
  }
}

/** "Today", or "Tue 12 Jan" for a date further away. */
export function formatRelativeWeekday(date: string): string {
  return formatRelativeDate(
    date,
    () => `${formatWithPattern(date, 'EEE')} ${formatShortDate(date)}`,
  );
}

/** "January 2027" */
export function formatPeriod(period: string): string {
  return formatWithPattern(period, 'MMMM yyyy');
}

/** "January", with the year when it is far from today. */
export function formatMonth(period: string): string {
  return isNearToday(period) ? formatWithPattern(period, 'MMMM') : formatPeriod(period);
}

/** "Jan" */
export function formatShortMonth(period: string): string {
  return formatWithPattern(period, 'MMM');
}

/** "4:30 pm", or "शाम 4:30" in Hindi, which names the period of the day. */
export function formatTime(timestamp: string | number): string {
  const timeOfDay = toWallTime(timestamp).slice(11);
  const dayPeriod = DAY_PERIODS.find(({ endTime }) => timeOfDay < endTime)?.name ?? 'night';
  // A fixed date keeps the time out of a daylight saving gap in the phone's own zone.
  return t(`times.${dayPeriod}`, { time: formatWithPattern(`2000-01-01T${timeOfDay}`, 'h:mm') });
}

/** "Today, 4:30 pm" */
export function formatDateTime(timestamp: string | number): string {
  return `${formatRelativeDate(toIndiaDate(timestamp))}, ${formatTime(timestamp)}`;
}

/** "4:30 pm" for today, otherwise "6 Jan, 4:30 pm". */
export function formatRecentTime(timestamp: string | number): string {
  return toIndiaDate(timestamp) === getToday() ? formatTime(timestamp) : formatDateTime(timestamp);
}
