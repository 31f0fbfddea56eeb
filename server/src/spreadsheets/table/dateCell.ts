import type {DateOrder} from '@bambalina/core/spreadsheets/dateOrder';
import {foldText} from '@bambalina/core/text/foldText';
import {DAY_MS} from '@bambalina/core/time/durations';
import {z} from 'zod';
import {MONTHS_BY_NAME, WEEKDAYS_BY_NAME} from './calendarNames';

// Five digits span 1927 to 2173. Four would be indistinguishable from a year.
const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const TIME_SUFFIX_PATTERN =
  /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]\.? ?m\.?|Z|[+-]\d\d:?\d\d)?$/i;
const FILLER_WORDS = new Set('de del o of the st nd rd th'.split(' '));

export interface DateFormat {
  /** Applies only to all-numeric dates that end with the year. */
  order: DateOrder;
  /** A two-digit year is the latest year with those digits up to this one. */
  latestYear: number;
}

type DateParts = [year: string, month: string, day: string];

function splitDate(text: string): string[] {
  const tokens = (
    foldText(text.replace(TIME_SUFFIX_PATTERN, '')).match(/\d+|[^\d ]+/g) ?? []
  ).filter(token => !FILLER_WORDS.has(token));
  const hasWeekday = tokens.length > 3 && WEEKDAYS_BY_NAME.has(tokens[0] ?? '');
  return hasWeekday ? tokens.slice(1) : tokens;
}

function orderParts(
  [first = '', second = '', third = '']: string[],
  order: DateOrder,
): DateParts {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  const isMonthFirst =
    MONTHS_BY_NAME.has(first) ||
    (order === 'month-first' && !MONTHS_BY_NAME.has(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function expandYear(year: string, latestYear: number): string {
  return year.length === 2
    ? String(latestYear - ((latestYear - Number(year)) % 100))
    : year;
}

/** Returns `YYYY-MM-DD`, or undefined when `text` is not a real, complete date. */
export function parseDateCell(
  text: string,
  {order, latestYear}: DateFormat,
): string | undefined {
  if (EXCEL_SERIAL_PATTERN.test(text)) {
    const instant = EXCEL_EPOCH + parseInt(text, 10) * DAY_MS;
    return new Date(instant).toISOString().slice(0, 10);
  }
  const tokens = splitDate(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'));
  if (tokens.length !== 3) {
    return undefined;
  }
  const [year, month, day] = orderParts(tokens, order);
  const date = [
    expandYear(year, latestYear),
    String(MONTHS_BY_NAME.get(month) ?? month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return z.regexes.date.test(date) && date >= '1000' ? date : undefined;
}
