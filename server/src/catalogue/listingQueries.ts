import {computeAverageRating} from '@bambalina/core/catalogue/averageRating';
import type {Listing} from '@bambalina/core/catalogue/listing';
import {getLastListedOpeningDate} from '@bambalina/core/catalogue/listingFilter';
import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import type {Card} from '@bambalina/core/catalogue/production';
import {and, eq, gte, isNull, lte, or, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow} from '../database/rows';
import {listUtcOffsets} from '../time/utcOffsets';
import {cardReferenceJson, type CardReference} from './cardCache';
import {listingCardJson, toListingCard} from './listingCard';
import {getMarketDates} from './marketDates';
import {productions, venues, works} from './tables';

export type RatingsById = Map<
  string,
  Pick<Card, 'averageRating' | 'ratingCount'>
>;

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

const ratingsQuery = definePreparedQuery(db =>
  db
    .select({
      references: sql<CardReference[] | null>`json_agg(${cardReferenceJson})`,
    })
    .from(productions)
    .where(sql`${productions.id} = any(${sql.placeholder('productionIds')})`)
    .prepare('load_listing_ratings'),
);

export async function loadRatings(
  db: Database,
  productionIds: string[],
): Promise<RatingsById> {
  const rows = await ratingsQuery(db).execute({productionIds});
  return new Map(
    getOnlyRow(rows).references?.map(([id, , ratingSum, ratingCount]) => [
      id,
      {
        averageRating: computeAverageRating(ratingSum, ratingCount),
        ratingCount,
      },
    ]),
  );
}
