import type {CatalogueSummary} from '@bambalina/core/editor/records';
import {getMinuteStart} from '@bambalina/core/time/durations';
import {count, eq, sql, type SQL} from 'drizzle-orm';
import {getCatalogueVersion} from '../catalogue/catalogueVersion';
import {getMarketDates, isCurrentProduction} from '../catalogue/marketDates';
import {productions, venues, works} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {buildAttentionConditions} from './attention';

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

async function loadSummary(
  db: Database,
  now: number,
): Promise<CatalogueSummary> {
  const conditions = buildAttentionConditions(now);
  const rows = await db
    .select({
      venueCount: db.$count(venues),
      workCount: db.$count(works),
      currentProductionCount: count(),
      attentionCounts: {
        noPerformances: countWhere(conditions.noPerformances),
        noTicketLink: countWhere(conditions.noTicketLink),
        noPoster: countWhere(conditions.noPoster),
      },
    })
    .from(productions)
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(isCurrentProduction(getMarketDates(now)));
  return getOnlyRow(rows);
}

/** Counting reads every current production, so the counts are kept until an edit or the next minute. */
export function createSummaryCache({db, clock}: ServerContext) {
  let cached: {key: string; summary: CatalogueSummary} | undefined;
  return {
    async getSummary(): Promise<CatalogueSummary> {
      const minuteStart = getMinuteStart(clock.now());
      const key = `${await getCatalogueVersion(db)} ${minuteStart}`;
      if (cached?.key !== key) {
        cached = {key, summary: await loadSummary(db, minuteStart)};
      }
      return cached.summary;
    },
  };
}
