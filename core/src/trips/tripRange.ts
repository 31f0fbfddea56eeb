import {z} from 'zod';
import {marketSchema} from '../catalogue/markets';
import {addDaysToDate, countDaysBetween} from '../time/localDate';
import {getLocalDate, isLateNight} from '../time/startTime';
import {withMessage} from '../validation/issueMessage';
import {localDateSchema} from '../validation/scalars';

export const MAX_TRIP_DAY_COUNT = 14;

/** Both dates are inclusive. */
export const tripRangeSchema = z
  .object({
    market: marketSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
  })
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    ...withMessage({
      en: 'The last day can’t be before the first.',
      es: 'El último día no puede ser anterior al primero.',
    }),
  })
  .refine(
    ({startDate, endDate}) =>
      countDaysBetween(startDate, endDate) < MAX_TRIP_DAY_COUNT,
    {
      path: ['endDate'],
      ...withMessage({
        en: `A trip can last up to ${MAX_TRIP_DAY_COUNT} days.`,
        es: `Un viaje puede durar hasta ${MAX_TRIP_DAY_COUNT} días.`,
      }),
    },
  );

export type TripRange = z.output<typeof tripRangeSchema>;

export function listTripDates({startDate, endDate}: TripRange): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({length}, (_, index) => addDaysToDate(startDate, index));
}

/** A trip's day ends at 05:00, so no plan uses the night before the arrival. */
export function getTripDate(startTime: string): string {
  const localDate = getLocalDate(startTime);
  return isLateNight(startTime) ? addDaysToDate(localDate, -1) : localDate;
}

export function isWithinTrip(range: TripRange, startTime: string): boolean {
  const date = getTripDate(startTime);
  return date >= range.startDate && date <= range.endDate;
}
