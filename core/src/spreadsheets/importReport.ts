import {z} from 'zod';
import {ambiguousDateSchema} from './dateOrder';

export const RECORD_TYPES = ['venue', 'work', 'production'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

const recordTypeSchema = z.enum(RECORD_TYPES);

const faultSchema = z.object({
  row: z.int(),
  /** The header as the file spells it. */
  column: z.string(),
  message: z.string(),
});

const changeSchema = z.object({
  row: z.int(),
  recordType: recordTypeSchema,
  action: z.enum(['created', 'changed']),
  name: z.string(),
  /** The columns that differ from the stored record. Empty for a new record. */
  columns: z.array(z.string()),
});

const countsSchema = z.object({
  created: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});

/** With a fault or an `ambiguousDate`, nothing is written and every count is 0. */
export const importReportSchema = z.object({
  ambiguousDate: ambiguousDateSchema.nullable(),
  unknownColumns: z.array(z.string()),
  faults: z.array(faultSchema),
  /** Exceeds the length of `faults` when the API truncates the list. */
  faultCount: z.int(),
  changes: z.array(changeSchema),
  /** Exceeds the length of `changes` when the API truncates the list. */
  changeCount: z.int(),
  counts: z.record(recordTypeSchema, countsSchema),
});

export type ImportReport = z.output<typeof importReportSchema>;
export type ImportFault = z.output<typeof faultSchema>;
export type ImportChange = z.output<typeof changeSchema>;
