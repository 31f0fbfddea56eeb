import {z} from 'zod';
import {bulkPageQuerySchema} from '../api/pagination';
import {RELATIVE_DAYS} from './dayFilter';
import {genreSchema} from './genres';
import {marketSchema} from './markets';
import {weekdaySchema} from './scheduleSlot';

// A missing or blank parameter, as in `area=&minRating=`, sets no filter.
const parameterSchema = z.string().trim().max(200).default('');

function splitList(text: string): string[] {
  return text === '' ? [] : text.split(',').map(part => part.trim());
}

export const listingQuerySchema = bulkPageQuerySchema.extend({
  market: marketSchema,
  genres: parameterSchema
    .transform(splitList)
    .pipe(z.array(genreSchema))
    .describe('Comma-separated genre keys, combined with OR'),
  weekdays: parameterSchema
    .transform(text => splitList(text).map(Number))
    .pipe(z.array(weekdaySchema))
    .describe('Comma-separated, within the next 14 days; Monday is 1'),
  days: parameterSchema
    .transform(splitList)
    .pipe(z.array(z.enum(RELATIVE_DAYS)))
    .describe('`today`, `tomorrow` or both, combined with `weekdays` by OR'),
  area: parameterSchema
    .transform(text => (text === '' ? null : text))
    .describe('Ignores case and accents'),
  minRating: parameterSchema
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(z.number().min(1).max(10).nullable())
    .describe('From 1 to 10; excludes productions with no ratings'),
});

export type ListingQuery = z.output<typeof listingQuerySchema>;
