import {z} from 'zod';
import {localTimeSchema} from '../validation/scalars';

/** How far ahead a weekly repeat generates performances. */
export const HORIZON_DAY_COUNT = 26 * 7;
const MAX_SLOT_COUNT = 70;

/** Monday is 1 and Sunday is 7. */
export const weekdaySchema = z.int().min(1).max(7);

/** One weekday and local time of a weekly repeat. */
export const scheduleSlotSchema = z.object({
  weekday: weekdaySchema,
  time: localTimeSchema,
});

export type ScheduleSlot = z.output<typeof scheduleSlotSchema>;

function compareSlots(first: ScheduleSlot, second: ScheduleSlot): number {
  return (
    first.weekday - second.weekday || first.time.localeCompare(second.time)
  );
}

/** Returns the distinct slots, by weekday and time. */
export function normalizeSlots(slots: ScheduleSlot[]): ScheduleSlot[] {
  const slotsByKey = new Map(
    slots.map(slot => [`${slot.weekday} ${slot.time}`, slot]),
  );
  return [...slotsByKey.values()].sort(compareSlots);
}

export const scheduleSlotsSchema = z
  .array(scheduleSlotSchema)
  .min(1)
  .max(MAX_SLOT_COUNT)
  .overwrite(normalizeSlots);
