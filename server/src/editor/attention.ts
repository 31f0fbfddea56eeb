import {WEEKDAY_WINDOW_MS} from '@bambalina/core/catalogue/dayFilter';
import type {AttentionReason} from '@bambalina/core/editor/records';
import {sql, type SQL} from 'drizzle-orm';
import {
  getMarketDates,
  isCurrentProduction,
  selectVenueDate,
} from '../catalogue/marketDates';
import {performances, productions} from '../catalogue/tables';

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
