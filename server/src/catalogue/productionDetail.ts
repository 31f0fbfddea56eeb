import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import type {ProductionDetail} from '@bambalina/core/catalogue/production';
import {eq, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {listUtcOffsets} from '../time/utcOffsets';
import {formatZonedTime} from '../time/zonedTime';
import {cardJson, toCard} from './card';
import {catalogueErrors} from './errors';
import {getMarketDates, type MarketDates} from './marketDates';
import {credits, productions, venues, works} from './tables';
import {upcomingStartsJson} from './upcomingPerformances';

export const creditJson = selectJsonObject({
  name: credits.name,
  role: credits.role,
});

export const creditsJson = sql<ProductionDetail['credits']>`array(
  select ${creditJson} from ${credits}
  where ${credits.productionId} = ${productions.id}
  order by ${credits.position}
)`;

/** For a query that joins `productions`, `works` and `venues` and binds `now`. */
export const detailJson = selectJsonObject({
  card: cardJson,
  work: selectJsonObject({id: works.id, title: works.title}),
  synopsis: productions.synopsis,
  ticketUrl: productions.ticketUrl,
  scoreCounts: productions.scoreCounts,
  reviewCount: productions.reviewCount,
  credits: creditsJson,
  upcomingStarts: upcomingStartsJson,
});

export function toProductionDetail(
  {card, upcomingStarts, ...detail}: SelectedValue<typeof detailJson>,
  marketDates: MarketDates,
): ProductionDetail {
  const timezone = MARKET_TIMEZONES[card.venue.market];
  return {
    ...toCard(card, marketDates),
    ...detail,
    upcomingStartTimes: upcomingStarts.map(instant =>
      formatZonedTime(instant, timezone),
    ),
    utcOffsets: listUtcOffsets(marketDates[card.venue.market], timezone),
  };
}

const detailQuery = definePreparedQuery(db =>
  db
    .select({detail: detailJson})
    .from(productions)
    .innerJoin(works, eq(works.id, productions.workId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(eq(productions.id, sql.placeholder('productionId')))
    .prepare('get_production_detail'),
);

export async function getProductionDetail(
  db: Database,
  productionId: string,
  now: number,
): Promise<ProductionDetail> {
  const [row] = await detailQuery(db).execute({
    productionId,
    now: new Date(now),
  });
  if (!row) {
    throw catalogueErrors.productionNotFound();
  }
  return toProductionDetail(row.detail, getMarketDates(now));
}
