import type {Listing, ListingCard} from '@bambalina/core/catalogue/listing';
import {MARKETS} from '@bambalina/core/catalogue/markets';
import type {Card} from '@bambalina/core/catalogue/production';
import type {VenueDetail} from '@bambalina/core/catalogue/venue';
import type {UtcOffsets} from '@bambalina/core/time/marketTime';
import type {QueryClient} from '@tanstack/react-query';
import {catalogueKeys} from './queryKeys';

const CARD_SOURCE_NAMES = ['listing', 'venue', 'search', 'versions'];

interface CardSource {
  items?: (Card | ListingCard)[];
  productions?: (Card | ListingCard)[];
  utcOffsets?: UtcOffsets;
}

export interface UpcomingPerformances {
  startTimes: string[];
  utcOffsets: UtcOffsets;
}

interface CachedCard {
  card: Card;
  upcoming?: UpcomingPerformances;
}

/** Prefers a card that has its start times. */
export function findCachedCard(
  queryClient: QueryClient,
  productionId: string,
): CachedCard | undefined {
  const sources = queryClient.getQueriesData<CardSource>({
    queryKey: catalogueKeys.all,
    predicate: ({queryKey}) => CARD_SOURCE_NAMES.includes(String(queryKey[1])),
  });
  let fallback: CachedCard | undefined;
  for (const [, source = {}] of sources) {
    const {items, productions, utcOffsets} = source;
    const card = (items ?? productions)?.find(({id}) => id === productionId);
    if (card && utcOffsets && 'localStartTimes' in card) {
      return {card, upcoming: {startTimes: card.localStartTimes, utcOffsets}};
    }
    fallback ??= card && {card};
  }
  return fallback;
}

/** Rebuilds a venue from its cards in a cached listing, which have no address. */
export function findListedVenue(
  queryClient: QueryClient,
  venueId: string,
): VenueDetail | undefined {
  const listings = MARKETS.flatMap(
    market =>
      queryClient.getQueryData<Listing>(catalogueKeys.listing(market)) ?? [],
  );
  for (const {items, utcOffsets} of listings) {
    const productions = items.filter(({venue}) => venue.id === venueId);
    const venue = productions[0]?.venue;
    if (venue) {
      return {
        ...venue,
        address: null,
        lat: null,
        lng: null,
        productions,
        utcOffsets,
      };
    }
  }
  return undefined;
}
