import type {Page} from '@bambalina/core/api/pagination';
import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import type {PerformanceQuery} from '@bambalina/core/editor/queries';
import type {PerformanceRecord} from '@bambalina/core/editor/records';
import {idSchema, instantSchema} from '@bambalina/core/validation/scalars';
import {and, eq, getTableColumns, gte, sql} from 'drizzle-orm';
import {z} from 'zod';
import {isPerformanceInRun} from '../catalogue/editing/runDates';
import {performances, productions, venues} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {buildPage, decodeCursor} from '../http/cursor';
import {formatZonedTime} from '../time/zonedTime';
import {containsWords} from './nameFilters';
import {requireRecord} from './recordChecks';

const sortKeySchema = z.tuple([
  instantSchema.transform(instant => new Date(instant)),
  idSchema,
]);

function selectPerformances(db: Database) {
  return db
    .select({...getTableColumns(performances), market: venues.market})
    .from(performances)
    .innerJoin(productions, eq(productions.id, performances.productionId))
    .innerJoin(venues, eq(venues.id, productions.venueId));
}

type PerformanceRow = Awaited<ReturnType<typeof selectPerformances>>[number];

function toPerformanceRecord({
  market,
  startsAt,
  ...fields
}: PerformanceRow): PerformanceRecord {
  const timezone = MARKET_TIMEZONES[market];
  return {
    ...fields,
    timezone,
    startsAt: formatZonedTime(startsAt.getTime(), timezone),
  };
}

export async function listPerformances(
  db: Database,
  {q, productionId, cursor, limit}: PerformanceQuery,
  now: number,
): Promise<Page<PerformanceRecord>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await selectPerformances(db)
    .where(
      and(
        productionId ? eq(productions.id, productionId) : undefined,
        containsWords(productions.foldedTitle, q),
        gte(performances.startsAt, new Date(now)),
        isPerformanceInRun,
        sortKey &&
          sql`(${performances.startsAt}, ${performances.id}) > ${sortKey}`,
      ),
    )
    .orderBy(performances.startsAt, performances.id)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: row => [row.startsAt, row.id],
    toItem: toPerformanceRecord,
  });
}

export async function getPerformance(
  db: Database,
  performanceId: string,
): Promise<PerformanceRecord> {
  const rows = await selectPerformances(db).where(
    eq(performances.id, performanceId),
  );
  return toPerformanceRecord(requireRecord(rows));
}
