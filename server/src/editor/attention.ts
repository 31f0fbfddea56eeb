import {WEEKDAY_WINDOW_MS} from '@bambalina/core/catalogue/dayFilter';
import type {
  AttentionReason,
  CatalogueSummary,
} from '@bambalina/core/editor/records';
import {count, eq, sql, type SQL} from 'drizzle-orm';
import {
  getMarketDates,
  isCurrentProduction,
  selectVenueDate,
} from '../catalogue/marketDates';
import {performances, productions, venues, works} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';

/** For a query that joins `productions` and `venues`. */
export function buildAttentionConditions(
  now: number,
): Record<AttentionReason, SQL<boolean>> {
  const marketDates = getMarketDates(now);
  const isCurrent = isCurrentProduction(marketDates);
  return {
    noPerformances: sql`(${isCurrent}
      and ${productions.openingDate} <= ${selectVenueDate(marketDates)}
      and not exists (
        select from ${performances}
        where ${performances.productionId} = ${productions.id}
          and ${performances.startsAt} between ${new Date(now)} and ${new Date(now + WEEKDAY_WINDOW_MS)}
          and not ${performances.cancelled}
      ))`,
    noTicketLink: sql`(${isCurrent} and ${productions.ticketUrl} is null)`,
    noPoster: sql`(${isCurrent} and ${productions.posterImageId} is null)`,
  };
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

export async function getCatalogueSummary(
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
