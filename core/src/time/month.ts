import {addMonths} from 'date-fns/addMonths';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {addDaysToDate, formatLocalDate, WEEKDAYS} from './localDate';

/** Returns `YYYY-MM`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(formatLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Returns the weeks from Monday to Sunday, with null for a date outside `month`. */
export function listMonthWeeks(month: string): (string | null)[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({start, end: endOfMonth(start)}, {weekStartsOn: 1})
    .map(formatLocalDate)
    .map(monday =>
      WEEKDAYS.map(weekday => {
        const date = addDaysToDate(monday, weekday - 1);
        return getMonth(date) === month ? date : null;
      }),
    );
}
