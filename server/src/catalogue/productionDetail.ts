import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import type {ProductionDetail} from '@bambalina/core/catalogue/production';
import {sql} from 'drizzle-orm';
import {defineBatchedQuery, selectKeys} from '../database/batchedQuery';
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

type DetailRow = SelectedValue<typeof detailJson>;

export function toProductionDetail(
  {card, upcomingStarts, ...detail}: DetailRow,
  marketDates: MarketDates,
): ProductionDetail {
  const timezone = MARKET_TIMEZONES[card.venue.market];
  return Object.assign(toCard(card, marketDates), detail, {
    upcomingStartTimes: upcomingStarts.map(instant =>
      formatZonedTime(instant, timezone),
    ),
    utcOffsets: listUtcOffsets(marketDates[card.venue.market], timezone),
  });
}

const detailsQuery = definePreparedQuery(db =>
  db
    .select({
      detail: sql<DetailRow | null>`(${sql`
        select ${detailJson} from ${productions}
        join ${works} on ${works.id} = ${productions.workId}
        join ${venues} on ${venues.id} = ${productions.venueId}
        where ${productions.id} = key`})`,
    })
    .from(selectKeys('uuid'))
    .prepare('load_production_details'),
);

const loadDetail = defineBatchedQuery(
  (db, calls: readonly {productionId: string; now: number}[]) =>
    detailsQuery(db).execute({
      keys: calls.map(call => call.productionId),
      now: new Date(Math.max(...calls.map(call => call.now))),
    }),
);

export async function getProductionDetail(
  db: Database,
  productionId: string,
  now: number,
): Promise<ProductionDetail> {
  const {detail} = await loadDetail(db, {productionId, now});
  if (!detail) {
    throw catalogueErrors.productionNotFound();
  }
  return toProductionDetail(detail, getMarketDates(now));
}
