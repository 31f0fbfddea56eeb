import {WEEKDAY_WINDOW_MS} from '@bambalina/core/catalogue/dayFilter';
import type {
  AttentionReason,
  CatalogueSummary,
} from '@bambalina/core/editor/records';
import {count, eq, sql, type SQL} from 'drizzle-orm';
import {getMarketDates} from '../catalogue/marketDates';
import {performances, productions, venues, works} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';

// These conditions are for a query that joins `productions` and `venues`.

function selectVenueToday(now: number): SQL<string> {
  return sql`(${JSON.stringify(getMarketDates(now))}::jsonb ->> ${venues.market}::text)::date`;
}

export function isCurrentProduction(now: number): SQL<boolean> {
  return sql`coalesce(${productions.closingDate} >= ${selectVenueToday(now)}, true)`;
}

export function buildAttentionConditions(
  now: number,
): Record<AttentionReason, SQL<boolean>> {
  const isCurrent = isCurrentProduction(now);
  return {
    noPerformances: sql`(${isCurrent}
      and ${productions.openingDate} <= ${selectVenueToday(now)}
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
    .where(isCurrentProduction(now));
  return getOnlyRow(rows);
}
