// A start time is in the venue's zone, as in `2027-01-10T20:30:00-03:00`, so
// its local parts are read from the string with no time-zone arithmetic.

export function getLocalDate(startTime: string): string {
  return startTime.slice(0, 10);
}

export function getLocalTime(startTime: string): string {
  return startTime.slice(11, 16);
}

export function getLocalDateTime(startTime: string): string {
  // Not one slice: V8 compares sliced strings several times more slowly.
  return `${getLocalDate(startTime)}T${getLocalTime(startTime)}`;
}

/** A performance before this local time belongs to the previous evening. */
export const LATE_NIGHT_END_TIME = '05:00';

export function isLateNight(startTime: string): boolean {
  return getLocalTime(startTime) < LATE_NIGHT_END_TIME;
}
