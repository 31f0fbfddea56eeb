import {z} from 'zod';
import {cardSchema, creditSchema, venueSummarySchema} from './production';

const productionMatchSchema = cardSchema.extend({
  matchedCredit: creditSchema
    .nullable()
    .describe('Set when a credit matches the query better than the titles'),
});

export const searchResultsSchema = z.object({
  productions: z.array(productionMatchSchema),
  venues: z.array(venueSummarySchema),
});

export type ProductionMatch = z.output<typeof productionMatchSchema>;
export type SearchResults = z.output<typeof searchResultsSchema>;
