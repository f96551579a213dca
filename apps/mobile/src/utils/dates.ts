/**
 * Calendar arithmetic in India time, whatever the phone's zone. A date is `yyyy-MM-dd`, a period is
 * `yyyy-MM`, a wall time is `yyyy-MM-ddTHH:mm`, and a timestamp is ISO 8601 with an offset.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A fixed offset, because India has no daylight saving and Hermes's time zone data varies by device.
const INDIA_OFFSET = '+05:30';
const INDIA_OFFSET_MS = 330 * 60 * 1000;

export function toWallTime(timestamp: string | number): string {
  return new Date(new Date(timestamp).getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 16);
}

export function toTimestamp(wallTime: string): string {
  return `${wallTime}:00${INDIA_OFFSET}`;
}

export function toIndiaDate(timestamp: string | number): string {
  return toWallTime(timestamp).slice(0, 10);
}

export function toPeriod(date: string): string {
  return date.slice(0, 7);
}

export function getToday(): string {
  return toIndiaDate(Date.now());
}

export function getCurrentPeriod(): string {
  return toPeriod(getToday());
}

export function getCurrentHour(): number {
  return Number(toWallTime(Date.now()).slice(11, 13));
}

export function shiftDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function shiftPeriod(period: string, monthCount: number): string {
  return format(addMonths(parseISO(period), monthCount), 'yyyy-MM');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
