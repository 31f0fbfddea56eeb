import {DAY_MS, MINUTE_MS} from '../time/durations';
import {addDaysToDate, getWeekday} from '../time/localDate';
import {
  formatMarketTime,
  getMarketDate,
  type UtcOffsets,
} from '../time/marketTime';
import {getLocalDate, LATE_NIGHT_END_TIME} from '../time/startTime';

export const WEEKDAY_WINDOW_MS = 14 * DAY_MS;

export const RELATIVE_DAYS = ['today', 'tomorrow'] as const;

export type RelativeDay = (typeof RELATIVE_DAYS)[number];

export interface DayFilter {
  /** Monday is 1. */
  weekdays: number[];
  days: RelativeDay[];
}

/** Market times: `start` is inclusive and `end` is exclusive. */
interface TimeRange {
  start: string;
  end: string;
}

function getRelativeDayRange(day: RelativeDay, today: string): TimeRange {
  const getNightEnd = (dayCount: number) =>
    `${addDaysToDate(today, dayCount)}T${LATE_NIGHT_END_TIME}`;
  return day === 'today'
    ? {start: `${today}T00:00`, end: getNightEnd(1)}
    : {start: getNightEnd(1), end: getNightEnd(2)};
}

function listWeekdayRanges(
  weekday: number,
  today: string,
  windowEnd: string,
): TimeRange[] {
  const ranges: TimeRange[] = [];
  let date = addDaysToDate(today, (weekday - getWeekday(today) + 7) % 7);
  while (date <= getLocalDate(windowEnd)) {
    const dayEnd = `${date}T24:00`;
    ranges.push({
      start: `${date}T00:00`,
      end: dayEnd < windowEnd ? dayEnd : windowEnd,
    });
    date = addDaysToDate(date, 7);
  }
  return ranges;
}

/** Returns the market times that the selected days cover. They combine with OR. */
export function listDayRanges(
  {weekdays, days}: DayFilter,
  utcOffsets: UtcOffsets,
  now: number,
): TimeRange[] {
  const today = getMarketDate(now, utcOffsets);
  // The window includes its last minute.
  const windowEnd = formatMarketTime(
    now + WEEKDAY_WINDOW_MS + MINUTE_MS,
    utcOffsets,
  );
  return [
    ...days.map(day => getRelativeDayRange(day, today)),
    ...weekdays.flatMap(weekday =>
      listWeekdayRanges(weekday, today, windowEnd),
    ),
  ];
}
