import type {Listing} from '@bambalina/core/catalogue/listing';
import {getLastListedOpeningDate} from '@bambalina/core/catalogue/listingFilter';
import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import {and, eq, gte, isNull, lte, or, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {listUtcOffsets} from '../time/utcOffsets';
import {listingCardJson, toListingCard} from './listingCard';
import {getMarketDates} from './marketDates';
import {productions, venues, works} from './tables';

const listingQuery = definePreparedQuery(db =>
  db
    .select({card: listingCardJson})
    .from(productions)
    .innerJoin(works, eq(works.id, productions.workId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(
      and(
        eq(venues.market, sql.placeholder('market')),
        lte(productions.openingDate, sql.placeholder('lastOpeningDate')),
        or(
          isNull(productions.closingDate),
          gte(productions.closingDate, sql.placeholder('today')),
        ),
      ),
    )
    .prepare('load_listing'),
);

export async function loadListing(
  db: Database,
  market: Market,
  now: number,
): Promise<Listing> {
  const marketDates = getMarketDates(now);
  const today = marketDates[market];
  const rows = await listingQuery(db).execute({
    market,
    today,
    lastOpeningDate: getLastListedOpeningDate(today),
    now: new Date(now),
  });
  return {
    items: rows.map(({card}) => toListingCard(card, marketDates)),
    utcOffsets: listUtcOffsets(today, MARKET_TIMEZONES[market]),
  };
}
