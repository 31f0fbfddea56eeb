import {GENRES} from '@bambalina/core/catalogue/genres';
import {MARKETS} from '@bambalina/core/catalogue/markets';
import type {ScheduleSlot} from '@bambalina/core/catalogue/scheduleSlot';
import {PRODUCTION_STATUSES} from '@bambalina/core/catalogue/status';
import {SCORES} from '@bambalina/core/diary/fields';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import {
  counterColumn,
  idColumn,
  instantColumn,
  revisionColumn,
} from '../database/columns';
import {images} from '../images/tables';

export const market = pgEnum('market', MARKETS);
export const genre = pgEnum('genre', GENRES);
export const productionStatus = pgEnum(
  'production_status',
  PRODUCTION_STATUSES,
);

function createSearchIndex(name: string, foldedColumn: ExtraConfigColumn) {
  return index(name).using('gin', foldedColumn.op('gin_trgm_ops'));
}

// Each folded* column stores `foldText` of the column above it.

export const venues = pgTable(
  'venues',
  {
    id: idColumn(),
    market: market().notNull(),
    name: text().notNull(),
    foldedName: text().notNull(),
    area: text(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    revision: revisionColumn(),
  },
  table => [
    unique('venues_market_name_unique').on(table.market, table.foldedName),
    createSearchIndex('venues_search', table.foldedName),
  ],
);

export const works = pgTable(
  'works',
  {
    id: idColumn(),
    title: text().notNull(),
    foldedTitle: text().notNull(),
    genres: genre().array().notNull(),
    revision: revisionColumn(),
  },
  table => [createSearchIndex('works_search', table.foldedTitle)],
);

export const productions = pgTable(
  'productions',
  {
    id: idColumn(),
    workId: uuid()
      .notNull()
      .references(() => works.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    title: text().notNull(),
    foldedTitle: text().notNull(),
    versionLabel: text().notNull(),
    synopsis: text(),
    posterImageId: text().references(() => images.id),
    runtimeMin: integer(),
    ticketUrl: text(),
    openingDate: date().notNull(),
    closingDate: date(),
    /** Kept in step by saves and the hourly job. Responses derive it from the dates. */
    status: productionStatus().notNull(),
    ratingSum: counterColumn(),
    ratingCount: counterColumn(),
    scoreCounts: integer()
      .array()
      .notNull()
      .default(SCORES.map(() => 0)),
    reviewCount: counterColumn(),
    revision: revisionColumn(),
  },
  table => [
    check(
      'productions_run_order',
      sql`${table.closingDate} >= ${table.openingDate}`,
    ),
    index('productions_by_title').on(table.foldedTitle, table.id),
    index('productions_by_work').on(table.workId),
    index('productions_by_venue').on(table.venueId),
    index('productions_by_closing_date').on(table.closingDate),
    index('productions_by_poster').on(table.posterImageId),
    createSearchIndex('productions_search', table.foldedTitle),
  ],
);

const parentProductionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => productions.id, {onDelete: 'cascade'});

export const credits = pgTable(
  'credits',
  {
    productionId: parentProductionIdColumn(),
    position: integer().notNull(),
    role: text().notNull(),
    name: text().notNull(),
    foldedName: text().notNull(),
  },
  table => [primaryKey({columns: [table.productionId, table.position]})],
);

/** A weekly repeat, in the venue's local time. */
export const schedules = pgTable(
  'schedules',
  {
    id: idColumn(),
    productionId: parentProductionIdColumn(),
    slots: jsonb().$type<ScheduleSlot[]>().notNull(),
    startsOn: date().notNull(),
    endsOn: date(),
    revision: revisionColumn(),
  },
  table => [
    check('schedules_date_order', sql`${table.endsOn} >= ${table.startsOn}`),
    index('schedules_by_production').on(table.productionId),
    index('schedules_by_start').on(table.startsOn, table.id),
  ],
);

/** The time zone of a performance is that of its venue's market. */
export const performances = pgTable(
  'performances',
  {
    id: idColumn(),
    productionId: parentProductionIdColumn(),
    startsAt: instantColumn().notNull(),
    /** True when a weekly repeat generated the row. */
    repeating: boolean().notNull().default(false),
    /** A cancelled row is kept, so that a repeat does not generate it again. */
    cancelled: boolean().notNull().default(false),
  },
  table => [
    unique('performances_start_unique').on(table.productionId, table.startsAt),
    index('performances_by_start').on(table.startsAt),
  ],
);

/** Written by triggers. The sum over all rows is the version of the catalogue. */
export const catalogueEditCounts = pgTable('catalogue_edit_counts', {
  id: idColumn(),
  editCount: bigint({mode: 'number'}).notNull(),
});

/**
 * Written by triggers: a row for each word of a title, credit or venue name. It
 * repeats what ranking needs, so that a search reads one index range and no table.
 */
export const searchTerms = pgTable(
  'search_terms',
  {
    word: text().notNull(),
    foldedText: text().notNull(),
    // No foreign keys: checking one per word slows an import. Triggers delete the rows.
    productionId: uuid(),
    creditPosition: integer(),
    closingDate: date(),
    venueId: uuid(),
  },
  table => [
    index('search_terms_by_word').on(
      table.word.op('text_pattern_ops'),
      table.productionId,
      table.creditPosition,
      table.closingDate,
      table.foldedText,
    ),
    index('search_terms_of_venues')
      .on(table.word.op('text_pattern_ops'), table.venueId)
      .where(sql`${table.venueId} is not null`),
    index('search_terms_by_production').on(table.productionId),
  ],
);
