import {memoize} from '@bambalina/core/memoize';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bambalina/core/time/durations';
import {addDaysToDate, formatLocalDate} from '@bambalina/core/time/localDate';
import {
  getLocalDate,
  getLocalTime,
  isLateNight,
} from '@bambalina/core/time/startTime';
import type {TFunction} from 'i18next';
import type {LocaleSettings} from '../device/Device';

const DATE_STYLES = {
  /** Saturday 30 January 2027 */
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  /** 30 Jan 2027 */
  medium: {day: 'numeric', month: 'short', year: 'numeric'},
  /** Sat 30 Jan */
  weekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'short'},
  /** Saturday 30 January */
  fullWithoutYear: {weekday: 'long', day: 'numeric', month: 'long'},
  dayMonth: {day: 'numeric', month: 'short'},
  monthYear: {month: 'long', year: 'numeric'},
  monthNarrow: {month: 'narrow'},
  weekday: {weekday: 'long'},
  weekdayShort: {weekday: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = '2023-01-01';
const RELATIVE_TIME_LIMIT_MS = 7 * DAY_MS;

/** Formats for the device's locale. Local dates and times are never shifted. */
export function createFormatter(
  {languageTag, uses24HourClock}: LocaleSettings,
  t: TFunction,
) {
  // Intl is slow on Hermes, so each format, date and time is built once.
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const numberFormat = new Intl.NumberFormat(languageTag);
  const averageFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const getDateFormatter = memoize((style: DateStyle) => {
    const dateFormat = new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return memoize((localDate: string) =>
      dateFormat.format(new Date(`${localDate}T12:00:00Z`)),
    );
  });

  function formatDate(localDate: string, style: DateStyle): string {
    return getDateFormatter(style)(localDate);
  }

  const formatTime = memoize((localTime: string) =>
    timeFormat.format(new Date(`${REFERENCE_SUNDAY}T${localTime}:00Z`)),
  );

  /** Monday is 1. */
  function formatWeekday(
    weekday: number,
    style: 'weekday' | 'weekdayShort',
  ): string {
    return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style);
  }

  /** Returns "Sat 19:30", or "Sun 00:30 (Saturday night)". */
  function formatStartTime(startTime: string, dateStyle: DateStyle): string {
    const localDate = getLocalDate(startTime);
    const start = `${formatDate(localDate, dateStyle)} ${formatTime(getLocalTime(startTime))}`;
    if (!isLateNight(startTime)) {
      return start;
    }
    const previousWeekday = formatDate(addDaysToDate(localDate, -1), 'weekday');
    return t('common.time.lateNight', {start, previousWeekday});
  }

  function formatRelativeTime(instant: string, now: number): string {
    const elapsedMs = now - Date.parse(instant);
    if (elapsedMs < MINUTE_MS) {
      return t('common.time.justNow');
    }
    if (elapsedMs < HOUR_MS) {
      return t('common.time.minutesAgo', {
        count: Math.floor(elapsedMs / MINUTE_MS),
      });
    }
    if (elapsedMs < DAY_MS) {
      return t('common.time.hoursAgo', {
        count: Math.floor(elapsedMs / HOUR_MS),
      });
    }
    if (elapsedMs < RELATIVE_TIME_LIMIT_MS) {
      return t('common.time.daysAgo', {count: Math.floor(elapsedMs / DAY_MS)});
    }
    return formatDate(formatLocalDate(Date.parse(instant)), 'medium');
  }

  function formatRuntime(runtimeMin: number): string {
    const hours = Math.floor(runtimeMin / 60);
    const minutes = runtimeMin % 60;
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
      .filter(Boolean)
      .join(' ');
  }

  return {
    formatDate,
    formatTime,
    formatWeekday,
    formatStartTime,
    formatRelativeTime,
    formatRuntime,
    formatNumber: (value: number) => numberFormat.format(value),
    formatAverage: (average: number | null) =>
      average === null ? '—' : averageFormat.format(average),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
