import {z} from 'zod';
import {MINUTE_MS} from './durations';
import {getLocalDate, getLocalDateTime} from './startTime';

export const utcOffsetsSchema = z
  .array(z.object({minutes: z.number(), until: z.string().nullable()}))
  .min(1)
  .describe(
    'The offset of the market, then the offset after each clock change of the coming year',
  );

export type UtcOffsets = z.output<typeof utcOffsetsSchema>;

/** Returns `instant` in the market's local time, as `2027-01-10T20:30`. */
export function formatMarketTime(
  instant: number,
  utcOffsets: UtcOffsets,
): string {
  const offset = utcOffsets.find(
    ({until}) => until === null || instant < Date.parse(until),
  );
  const offsetMs = (offset?.minutes ?? 0) * MINUTE_MS;
  return getLocalDateTime(new Date(instant + offsetMs).toISOString());
}

export function getMarketDate(instant: number, utcOffsets: UtcOffsets): string {
  return getLocalDate(formatMarketTime(instant, utcOffsets));
}
