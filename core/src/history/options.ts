import {z} from 'zod';
import {dateOrderSchema} from '../spreadsheets/dateOrder';
import {idSchema} from '../validation/scalars';

export const HISTORY_FIELDS = [
  'title',
  'version',
  'venue',
  'date',
  'score',
  'review',
  'spoilers',
  'note',
  'productionId',
] as const;

/** The highest score of each scale. */
export const SCORE_SCALES = [5, 10, 100] as const;

export const scoreScaleSchema = z.literal(SCORE_SCALES);

export const columnMappingSchema = z
  .partialRecord(z.enum(HISTORY_FIELDS), z.int().nonnegative())
  .describe('The column index of each field, from 0');

/** `mapping`, `scale` and `dateOrder` are detected from the file when omitted. */
export const historyOptionsSchema = z.object({
  mapping: columnMappingSchema.optional(),
  scale: scoreScaleSchema.optional(),
  dateOrder: dateOrderSchema.optional(),
  publishNotes: z.boolean().default(false),
  choices: z
    .record(z.string().regex(/^\d+$/), idSchema.nullable())
    .default({})
    .describe('By row number: the chosen production, or null to skip the row'),
  timezone: z
    .string()
    .max(64)
    .default('UTC')
    .describe('The user’s IANA time zone, which decides what a future date is'),
});

export type HistoryField = (typeof HISTORY_FIELDS)[number];
export type ScoreScale = (typeof SCORE_SCALES)[number];
export type ColumnMapping = z.output<typeof columnMappingSchema>;
export type HistoryOptions = z.output<typeof historyOptionsSchema>;
export type VersionChoices = HistoryOptions['choices'];

/** A column feeds one field, so a column assigned to `note` stops being public. */
export function assignColumn(
  mapping: ColumnMapping,
  field: HistoryField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, index]) => otherField !== field && index !== columnIndex,
  );
  return {
    ...Object.fromEntries(otherEntries),
    ...(columnIndex !== undefined && {[field]: columnIndex}),
  };
}
