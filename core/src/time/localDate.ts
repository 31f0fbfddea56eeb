import {formatISO} from 'date-fns/formatISO';
import {DAY_MS} from './durations';
import {getLocalDate} from './startTime';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the `YYYY-MM-DD` date of `date` in the runtime's own time zone. */
export function formatLocalDate(date: Date | number): string {
  return formatISO(date, {representation: 'date'});
}

// A date without a time parses as UTC, in which every day has the same length.
// That is several times faster than date-fns, and filters call this in loops.
export function addDaysToDate(localDate: string, dayCount: number): string {
  const date = new Date(Date.parse(localDate) + dayCount * DAY_MS);
  return getLocalDate(date.toISOString());
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns `YYYY`. */
export function getYear(localDate: string): string {
  return localDate.slice(0, 4);
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay() || 7;
}
