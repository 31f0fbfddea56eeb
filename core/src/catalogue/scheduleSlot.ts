import {z} from 'zod';
import {localTimeSchema} from '../validation/scalars';

/** How far ahead a weekly repeat generates performances. */
export const HORIZON_DAY_COUNT = 26 * 7;

/** Monday is 1 and Sunday is 7. */
export const weekdaySchema = z.int().min(1).max(7);

/** One weekday and local time of a weekly repeat. */
export const scheduleSlotSchema = z.object({
  weekday: weekdaySchema,
  time: localTimeSchema,
});

export type ScheduleSlot = z.output<typeof scheduleSlotSchema>;
