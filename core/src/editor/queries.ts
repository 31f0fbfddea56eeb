import {z} from 'zod';
import {pageQuerySchema} from '../api/pagination';
import {titleSchema} from '../catalogue/fields';
import {marketSchema} from '../catalogue/markets';
import {idSchema} from '../validation/scalars';
import {searchQuerySchema} from '../validation/text';
import {attentionReasonSchema} from './records';

const searchPageQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.optional(),
});

export const workQuerySchema = searchPageQuerySchema.extend({
  similarTo: titleSchema
    .optional()
    .describe('Keeps the likely duplicates of this name'),
});

export const venueQuerySchema = workQuerySchema.extend({
  market: marketSchema.optional(),
});

export const productionQuerySchema = venueQuerySchema.extend({
  workId: idSchema.optional(),
  venueId: idSchema.optional(),
  attention: attentionReasonSchema.optional(),
});

/** Lists performances or weekly repeats; `q` matches the production's title. */
export const performanceQuerySchema = searchPageQuerySchema.extend({
  productionId: idSchema.optional(),
});

export const dryRunQuerySchema = z.object({
  dryRun: z
    .stringbool()
    .default(false)
    .describe('Returns the outcome and stores nothing'),
});

export const removalsSchema = z.object({
  removedStartTimes: z
    .array(z.string())
    .describe('The performances that the change removes, earliest first'),
});

export type WorkQuery = z.output<typeof workQuerySchema>;
export type VenueQuery = z.output<typeof venueQuerySchema>;
export type ProductionQuery = z.output<typeof productionQuerySchema>;
export type PerformanceQuery = z.output<typeof performanceQuerySchema>;
export type DryRunQuery = z.output<typeof dryRunQuerySchema>;
export type Removals = z.output<typeof removalsSchema>;
