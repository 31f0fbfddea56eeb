import {DAY_MS} from '@bambalina/core/time/durations';
import type {UtcOffsets} from '@bambalina/core/time/marketTime';
import {tzOffset, tzScan} from '@date-fns/tz';
import {FifoMap} from 'toad-cache';

const SCANNED_DURATION_MS = 366 * DAY_MS;

const offsetsCache = new FifoMap<UtcOffsets>(30);

function scanUtcOffsets(today: string, timezone: string): UtcOffsets {
  // `today` begins before midnight UTC in a zone with a positive offset.
  const start = new Date(Date.parse(today) - DAY_MS);
  // tzScan steps by months, and skips a change when it starts on a 31st.
  start.setUTCDate(1);
  const end = new Date(start.getTime() + SCANNED_DURATION_MS);
  const changes = tzScan(timezone, {start, end});
  return [start, ...changes.map(({date}) => date)].map((date, index) => ({
    minutes: tzOffset(timezone, date),
    until: changes[index]?.date.toISOString() ?? null,
  }));
}

/** Returns what a phone needs to compute local time in the year from `today`. */
export function listUtcOffsets(today: string, timezone: string): UtcOffsets {
  const key = `${today} ${timezone}`;
  let offsets = offsetsCache.get(key);
  if (!offsets) {
    offsets = scanUtcOffsets(today, timezone);
    offsetsCache.set(key, offsets);
  }
  return offsets;
}
