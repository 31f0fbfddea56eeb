import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import type {VenueDetail} from '@bambalina/core/catalogue/venue';
import {eq, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {selectJsonObject} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {listUtcOffsets} from '../time/utcOffsets';
import {venueSummaryJson} from './card';
import {catalogueErrors} from './errors';
import {
  listingCardJson,
  toListingCard,
  type ListingCardRow,
} from './listingCard';
import {getMarketDates, isCurrentProduction} from './marketDates';
import {productions, venues, works} from './tables';

const isCurrent = isCurrentProduction(sql.placeholder('marketDates'));

const venueDetailJson = selectJsonObject({
  summary: venueSummaryJson,
  address: venues.address,
  lat: venues.lat,
  lng: venues.lng,
  cards: sql<ListingCardRow[]>`array(
    select ${listingCardJson} from ${productions}
    join ${works} on ${works.id} = ${productions.workId}
    where ${productions.venueId} = ${venues.id} and ${isCurrent}
    order by ${productions.openingDate}, ${productions.foldedTitle}
  )`,
});

const venueQuery = definePreparedQuery(db =>
  db
    .select({venue: venueDetailJson})
    .from(venues)
    .where(eq(venues.id, sql.placeholder('venueId')))
    .prepare('get_venue_detail'),
);

export async function getVenueDetail(
  db: Database,
  venueId: string,
  now: number,
): Promise<VenueDetail> {
  const marketDates = getMarketDates(now);
  const [row] = await venueQuery(db).execute({
    venueId,
    marketDates,
    now: new Date(now),
  });
  if (!row) {
    throw catalogueErrors.venueNotFound();
  }
  const {summary, cards, ...location} = row.venue;
  const {market} = summary;
  return {
    ...summary,
    ...location,
    productions: cards.map(card => toListingCard(card, marketDates)),
    utcOffsets: listUtcOffsets(marketDates[market], MARKET_TIMEZONES[market]),
  };
}
