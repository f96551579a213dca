const INDIA_OFFSET_MS = 330 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

/** Returns the date in India `dayOffset` days from today, as YYYY-MM-DD. */
export function getIndiaDate(dayOffset = 0): string {
  return new Date(Date.now() + INDIA_OFFSET_MS + dayOffset * DAY_MS).toISOString().slice(0, 10);
}
