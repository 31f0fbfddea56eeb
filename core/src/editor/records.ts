import {z} from 'zod';
import {genreSchema} from '../catalogue/genres';
import {cardSchema, creditSchema} from '../catalogue/production';
import {scheduleSlotSchema} from '../catalogue/scheduleSlot';
import {venueSchema} from '../catalogue/venue';

export const ATTENTION_REASONS = [
  'noPerformances',
  'noTicketLink',
  'noPoster',
] as const;

export const attentionReasonSchema = z.enum(ATTENTION_REASONS);

export const venueRecordSchema = venueSchema.extend({
  productionCount: z.number(),
  revision: z.number(),
});

export const workRecordSchema = z.object({
  id: z.string(),
  title: z.string(),
  genres: z.array(genreSchema),
  productionCount: z.number(),
  revision: z.number(),
});

export const productionRecordSchema = cardSchema.extend({
  workId: z.string(),
  venueId: z.string(),
  synopsis: z.string().nullable(),
  ticketUrl: z.string().nullable(),
  credits: z.array(creditSchema),
  attentionReasons: z.array(attentionReasonSchema),
  venueToday: z.string().describe('Today’s date at the venue'),
  revision: z.number(),
});

export const scheduleRecordSchema = z.object({
  id: z.string(),
  productionId: z.string(),
  slots: z.array(scheduleSlotSchema),
  startsOn: z.string(),
  endsOn: z.string().nullable(),
  revision: z.number(),
});

export const performanceRecordSchema = z.object({
  id: z.string(),
  productionId: z.string(),
  startsAt: z.string(),
  timezone: z.string(),
  repeating: z.boolean(),
  cancelled: z.boolean(),
});

export const catalogueSummarySchema = z.object({
  venueCount: z.number(),
  workCount: z.number(),
  currentProductionCount: z.number(),
  attentionCounts: z.record(attentionReasonSchema, z.number()),
});

export type AttentionReason = z.output<typeof attentionReasonSchema>;
export type VenueRecord = z.output<typeof venueRecordSchema>;
export type WorkRecord = z.output<typeof workRecordSchema>;
export type ProductionRecord = z.output<typeof productionRecordSchema>;
export type ScheduleRecord = z.output<typeof scheduleRecordSchema>;
export type PerformanceRecord = z.output<typeof performanceRecordSchema>;
export type CatalogueSummary = z.output<typeof catalogueSummarySchema>;
