import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {DAY_MS} from '@bambalina/core/time/durations';
import type {TripShow} from '@bambalina/core/trips/trip';
import {isWithinTrip, type TripRange} from '@bambalina/core/trips/tripRange';
import {and, eq, sql} from 'drizzle-orm';
import {cardJson, toCard} from '../catalogue/card';
import {getMarketDates} from '../catalogue/marketDates';
import {performancesInRangeJson} from '../catalogue/performancesInRange';
import {productions, venues, works} from '../catalogue/tables';
import type {ServerContext} from '../context';
import {definePreparedQuery} from '../database/preparedQuery';
import {formatZonedTime} from '../time/zonedTime';

const showsQuery = definePreparedQuery(db =>
  db
    .select({
      card: cardJson,
      ticketUrl: productions.ticketUrl,
      performances: performancesInRangeJson,
    })
    .from(productions)
    .innerJoin(works, eq(works.id, productions.workId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(
      and(
        sql`${productions.id} = any(${sql.placeholder('productionIds')})`,
        eq(venues.market, sql.placeholder('market')),
      ),
    )
    .orderBy(productions.foldedTitle, productions.id)
    .prepare('list_trip_shows'),
);

export async function listTripShows(
  {db, clock}: ServerContext,
  range: TripRange,
  productionIds: string[],
): Promise<TripShow[]> {
  // The query covers the dates in every zone, and `isWithinTrip` trims the rest.
  const rows = await showsQuery(db).execute({
    productionIds,
    market: range.market,
    start: new Date(Date.parse(range.startDate) - DAY_MS),
    end: new Date(Date.parse(range.endDate) + 2 * DAY_MS),
  });
  const marketDates = getMarketDates(clock.now());
  const timezone = MARKET_TIMEZONES[range.market];
  return rows.map(row => ({
    production: toCard(row.card, marketDates),
    ticketUrl: row.ticketUrl,
    performances: row.performances
      .map(({id, instant, isCancelled}) => ({
        id,
        startsAt: formatZonedTime(instant, timezone),
        isCancelled,
      }))
      .filter(({startsAt}) => isWithinTrip(range, startsAt)),
  }));
}
