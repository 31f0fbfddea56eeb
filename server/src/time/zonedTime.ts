import {getLocalDate} from '@bambalina/core/time/startTime';
import {DAY_MS, MINUTE_MS} from '@bambalina/core/time/durations';
import {tzOffset} from '@date-fns/tz';
import {FifoMap} from 'toad-cache';

// Offsets change only on a quarter hour, and asking Intl for one is slow.
const OFFSET_RESOLUTION_MS = 15 * MINUTE_MS;
const offsetCache = new FifoMap<number>(50_000);

function getOffsetMinutes(instant: number, timezone: string): number {
  const key = `${Math.floor(instant / OFFSET_RESOLUTION_MS)} ${timezone}`;
  let offsetMinutes = offsetCache.get(key);
  if (offsetMinutes === undefined) {
    offsetMinutes = Math.round(tzOffset(timezone, new Date(instant)));
    offsetCache.set(key, offsetMinutes);
  }
  return offsetMinutes;
}

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(
    2,
    '0',
  );
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

// Constructing a formatter is slow, and its native memory is freed late.
const validTimezones = new FifoMap<boolean>(1000);

export function isValidTimezone(timezone: string): boolean {
  if (validTimezones.get(timezone)) {
    return true;
  }
  try {
    new Intl.DateTimeFormat('en', {timeZone: timezone});
    validTimezones.set(timezone, true);
    return true;
  } catch {
    return false;
  }
}

/** Returns, for example, `2027-01-10T20:30:00-03:00`. */
export function formatZonedTime(instant: number, timezone: string): string {
  const offsetMinutes = getOffsetMinutes(instant, timezone);
  const localDateTime = new Date(instant + offsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 19);
  return localDateTime + formatOffset(offsetMinutes);
}

export function getZonedDate(instant: number, timezone: string): string {
  return getLocalDate(formatZonedTime(instant, timezone));
}

/**
 * Returns the instant of a local date and `HH:mm` time: the first one when the
 * time occurs twice, and null when a clock change skips it.
 */
export function resolveLocalTime(
  localDate: string,
  localTime: string,
  timezone: string,
): number | null {
  const asUtc = Date.parse(`${localDate}T${localTime}:00Z`);
  for (const probeInstant of [asUtc - DAY_MS, asUtc + DAY_MS]) {
    const offsetMinutes = getOffsetMinutes(probeInstant, timezone);
    const instant = asUtc - offsetMinutes * MINUTE_MS;
    if (getOffsetMinutes(instant, timezone) === offsetMinutes) {
      return instant;
    }
  }
  return null;
}
