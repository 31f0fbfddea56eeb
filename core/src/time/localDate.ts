import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the `YYYY-MM-DD` date of `date` in the runtime's own time zone. */
export function formatLocalDate(date: Date | number): string {
  return formatISO(date, {representation: 'date'});
}

export function addDaysToDate(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(localDate: string): number {
  return getISODay(parseISO(localDate));
}
