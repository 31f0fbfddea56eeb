import type {ListingCard} from '@bambalina/core/catalogue/listing';
import type {Card} from '@bambalina/core/catalogue/production';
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
