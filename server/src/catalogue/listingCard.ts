import type {ListingCard} from '@bambalina/core/catalogue/listing';
import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {getLocalDateTime} from '@bambalina/core/time/startTime';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {formatZonedTime} from '../time/zonedTime';
import {cardJson, toCard} from './card';
import type {MarketDates} from './marketDates';
import {upcomingStartsJson} from './upcomingPerformances';

/** For a query that joins `productions`, `works` and `venues` and binds `now`. */
export const listingCardJson = selectJsonObject({
  card: cardJson,
  upcomingStarts: upcomingStartsJson,
});

export type ListingCardRow = SelectedValue<typeof listingCardJson>;

export function toListingCard(
  {card, upcomingStarts}: ListingCardRow,
  marketDates: MarketDates,
): ListingCard {
  const timezone = MARKET_TIMEZONES[card.venue.market];
  return Object.assign(toCard(card, marketDates), {
    localStartTimes: upcomingStarts.map(instant =>
      getLocalDateTime(formatZonedTime(instant, timezone)),
    ),
  });
}
