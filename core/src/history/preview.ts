import {z} from 'zod';
import {cardSchema} from '../catalogue/production';
import {ambiguousDateSchema, dateOrderSchema} from '../spreadsheets/dateOrder';
import {
  columnMappingSchema,
  scoreScaleSchema,
  type VersionChoices,
} from './options';

export const ROW_GROUPS = ['matched', 'undecided', 'leftOut'] as const;

export type RowGroup = (typeof ROW_GROUPS)[number];

export const GROUPS_BY_STATUS = {
  newEntry: 'matched',
  /** The entry exists, and keeps its score and review. */
  newVisit: 'matched',
  alreadyLogged: 'matched',
  severalVersions: 'undecided',
  outsideRun: 'undecided',
  otherVenue: 'undecided',
  similarTitle: 'undecided',
  notFound: 'leftOut',
  missingTitle: 'leftOut',
  invalidDate: 'leftOut',
  futureDate: 'leftOut',
  invalidScore: 'leftOut',
  invalidText: 'leftOut',
  extraCells: 'leftOut',
  tooManyVisits: 'leftOut',
  skipped: 'leftOut',
} as const satisfies Record<string, RowGroup>;

export type RowStatus = keyof typeof GROUPS_BY_STATUS;

const previewRowSchema = z.object({
  rowNumber: z.int(),
  status: z.enum(Object.keys(GROUPS_BY_STATUS) as RowStatus[]),
  cells: z
    .record(z.enum(['title', 'venue', 'date', 'score']), z.string())
    .describe('As the file spells them'),
  seenOn: z.string().nullable(),
  score: z.number().nullable(),
  productionId: z.string().nullable(),
  candidateIds: z.array(z.string()).describe('Likeliest first'),
});

export const historyPreviewSchema = z.object({
  columns: z.array(
    z.object({index: z.int(), header: z.string(), example: z.string()}),
  ),
  mapping: columnMappingSchema,
  scale: scoreScaleSchema,
  dateOrder: dateOrderSchema,
  ambiguousDate: ambiguousDateSchema.nullable(),
  groups: z.record(
    z.enum(ROW_GROUPS),
    z.object({
      rows: z.array(previewRowSchema),
      rowCount: z.int().describe('Exceeds the length of a truncated `rows`'),
    }),
  ),
  newRowCount: z.int().describe('The matched rows that the diary lacks'),
  productions: z.record(z.string(), cardSchema).describe('By id'),
});

export type PreviewRow = z.output<typeof previewRowSchema>;
export type HistoryPreview = z.output<typeof historyPreviewSchema>;

/** No row is matched until the title column and the date order are known. */
export function needsCorrection({
  mapping,
  ambiguousDate,
}: Pick<HistoryPreview, 'mapping' | 'ambiguousDate'>): boolean {
  return mapping.title === undefined || ambiguousDate !== null;
}

export function isNewRow({status}: {status: RowStatus}): boolean {
  return status === 'newEntry' || status === 'newVisit';
}

/** Applies `choices` to a preview made without them, so a choice needs no upload. */
export function countRows(
  {groups, newRowCount}: HistoryPreview,
  choices: VersionChoices,
): {newRowCount: number; leftOutRowCount: number} {
  const chosenRows = groups.undecided.rows.filter(
    row => choices[row.rowNumber],
  );
  const skippedRows = groups.matched.rows.filter(
    row => isNewRow(row) && choices[row.rowNumber] === null,
  );
  const addedRowCount = chosenRows.length - skippedRows.length;
  return {
    newRowCount: newRowCount + addedRowCount,
    leftOutRowCount:
      groups.undecided.rowCount + groups.leftOut.rowCount - addedRowCount,
  };
}
