import {z} from 'zod';
import {utcOffsetsSchema} from '../time/marketTime';
import {genreSchema} from './genres';
import {marketSchema} from './markets';
import {PRODUCTION_STATUSES} from './status';

export const venueSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  area: z.string().nullable(),
  market: marketSchema,
});

export const cardSchema = z.object({
  id: z.string(),
  title: z.string(),
  versionLabel: z.string(),
  posterUrl: z.string().nullable(),
  genres: z.array(genreSchema),
  status: z.enum(PRODUCTION_STATUSES),
  openingDate: z.string(),
  closingDate: z.string().nullable(),
  runtimeMin: z.number().nullable(),
  averageRating: z.number().nullable(),
  ratingCount: z.number(),
  venue: venueSummarySchema,
});

export const creditSchema = z.object({role: z.string(), name: z.string()});

export const productionDetailSchema = cardSchema.extend({
  work: z.object({id: z.string(), title: z.string()}),
  synopsis: z.string().nullable(),
  credits: z.array(creditSchema),
  ticketUrl: z.string().nullable(),
  scoreCounts: z
    .array(z.number())
    .describe('Number of ratings of each score, from 1 to 10'),
  reviewCount: z.number(),
  upcomingStartTimes: z
    .array(z.string())
    .describe('The next 28 days, or else the first performance after them'),
  utcOffsets: utcOffsetsSchema,
});

export type VenueSummary = z.output<typeof venueSummarySchema>;
export type Credit = z.output<typeof creditSchema>;
export type Card = z.output<typeof cardSchema>;
export type ProductionDetail = z.output<typeof productionDetailSchema>;

export function hasDetail(production: Card): production is ProductionDetail {
  return 'work' in production;
}
