import {z} from 'zod';
import {withMessage} from '../validation/issueMessage';
import {localTimeSchema} from '../validation/scalars';
import {normalizeSlots, weekdaySchema, type ScheduleSlot} from './scheduleSlot';

/** One curtain time with its weekdays: an eight-show week is usually two of these. */
export const weeklyTimeSchema = z.object({
  time: localTimeSchema,
  weekdays: z.array(weekdaySchema).refine(
    weekdays => weekdays.length > 0,
    withMessage({
      en: 'Choose at least one day.',
      es: 'Elegí al menos un día.',
    }),
  ),
});

export type WeeklyTime = z.output<typeof weeklyTimeSchema>;

/** The time with the most weekdays comes first. */
export function groupSlotsByTime(slots: ScheduleSlot[]): WeeklyTime[] {
  return [...new Set(slots.map(slot => slot.time))]
    .map(time => ({
      time,
      weekdays: slots
        .filter(slot => slot.time === time)
        .map(slot => slot.weekday),
    }))
    .sort((first, second) => second.weekdays.length - first.weekdays.length);
}

export function flattenWeeklyTimes(weeklyTimes: WeeklyTime[]): ScheduleSlot[] {
  return normalizeSlots(
    weeklyTimes.flatMap(({time, weekdays}) =>
      weekdays.map(weekday => ({weekday, time})),
    ),
  );
}
