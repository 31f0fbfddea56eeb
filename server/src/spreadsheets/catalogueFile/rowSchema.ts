import * as fields from '@bambalina/core/catalogue/fields';
import {
  GENRE_LABELS,
  GENRES,
  type Genre,
} from '@bambalina/core/catalogue/genres';
import {MARKET_NAMES, MARKETS} from '@bambalina/core/catalogue/markets';
import {DATE_ORDERS} from '@bambalina/core/spreadsheets/dateOrder';
import {foldText} from '@bambalina/core/text/foldText';
import type {LocalizedText} from '@bambalina/core/text/language';
import {idSchema} from '@bambalina/core/validation/scalars';
import {z} from 'zod';
import {parseDateCell, type DateFormat} from '../table/dateCell';
import {parseNumberCell} from '../table/numberCell';
import {parseCreditsCell} from './creditsCell';
import {faultMessages} from './faults';
import {parseScheduleCell} from './scheduleCell';

function indexByName<Key extends string>(
  keys: readonly Key[],
  getLabels: (key: Key) => string[],
): Map<string, Key> {
  return new Map(
    keys.flatMap(key =>
      [key, ...getLabels(key)].map(name => [foldText(name), key]),
    ),
  );
}

const MARKETS_BY_NAME = indexByName(MARKETS, market => [MARKET_NAMES[market]]);
const GENRES_BY_NAME = indexByName(GENRES, genre =>
  Object.values(GENRE_LABELS[genre]),
);

function parseGenresCell(text: string): Genre[] | undefined {
  const genres = text
    .split(/[,;/|\n]/)
    .map(foldText)
    .filter(Boolean)
    .map(name => GENRES_BY_NAME.get(name));
  return genres.length > 0 && genres.every(genre => genre !== undefined)
    ? [...new Set(genres)]
    : undefined;
}

/** `parseCell` returns undefined for invalid text. */
function createCellSchema<Value>(
  parseCell: (text: string) => Value | undefined,
  describeFault: (text: string) => LocalizedText,
) {
  return z.string().transform((text, context) => {
    const value = parseCell(text);
    if (value === undefined) {
      context.addIssue({
        code: 'custom',
        params: {message: describeFault(text)},
      });
      return z.NEVER;
    }
    return value;
  });
}

/** Parses the non-empty cells of a row, by column key. */
export function createRowSchema(dateFormat: DateFormat) {
  const numberSchema = createCellSchema(
    parseNumberCell,
    () => faultMessages.invalidNumber,
  );
  const dateSchema = createCellSchema(
    text => parseDateCell(text, dateFormat),
    text =>
      DATE_ORDERS.some(order => parseDateCell(text, {...dateFormat, order}))
        ? faultMessages.mixedDateOrder
        : faultMessages.invalidDate,
  );
  return z
    .object({
      market: createCellSchema(
        text => MARKETS_BY_NAME.get(foldText(text)),
        () => faultMessages.invalidMarket,
      ),
      venue: fields.venueNameSchema,
      area: fields.areaSchema,
      address: fields.addressSchema,
      lat: numberSchema.pipe(fields.latitudeSchema),
      lng: numberSchema.pipe(fields.longitudeSchema),
      title: fields.titleSchema,
      work: fields.titleSchema,
      versionLabel: fields.versionLabelSchema,
      genres: createCellSchema(
        parseGenresCell,
        () => faultMessages.invalidGenres,
      ),
      openingDate: dateSchema,
      closingDate: dateSchema,
      schedule: createCellSchema(
        parseScheduleCell,
        () => faultMessages.invalidSchedule,
      ),
      credits: createCellSchema(
        parseCreditsCell,
        () => faultMessages.invalidCredits,
      ).pipe(fields.creditsSchema),
      synopsis: fields.synopsisSchema,
      runtimeMin: numberSchema.pipe(fields.runtimeSchema),
      ticketUrl: fields.ticketUrlSchema,
      id: createCellSchema(
        text => idSchema.safeParse(text).data,
        () => faultMessages.invalidId,
      ),
    })
    .partial();
}

type RowValues = z.output<ReturnType<typeof createRowSchema>>;

/** A valid row. An empty cell or a missing column is undefined. */
export type CatalogueRow = RowValues &
  Required<Pick<RowValues, 'market' | 'venue'>> & {rowNumber: number};

export type ProductionRow = CatalogueRow &
  Required<Pick<RowValues, 'title' | 'openingDate'>>;

export function isProductionRow(row: CatalogueRow): row is ProductionRow {
  return row.title !== undefined && row.openingDate !== undefined;
}
