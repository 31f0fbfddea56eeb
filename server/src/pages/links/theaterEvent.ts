import type {Market} from '@bambalina/core/catalogue/markets';
import type {ProductionDetail} from '@bambalina/core/catalogue/production';
import type {VenueDetail} from '@bambalina/core/catalogue/venue';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {Language} from '@bambalina/core/text/language';
import {getPosterPath} from '../posters/posterPath';
import {getAvailableTicketUrl} from './ticketUrl';

const MAX_SUB_EVENT_COUNT = 10;

const MARKET_CITIES: Record<Market, object> = {
  BUE: {addressLocality: 'Buenos Aires', addressCountry: 'AR'},
  BWY: {addressLocality: 'New York', addressCountry: 'US'},
  WE: {addressLocality: 'London', addressCountry: 'GB'},
};

function buildLocation({name, address, market}: VenueDetail): object {
  return {
    '@type': 'PerformingArtsTheater',
    name,
    address: {
      '@type': 'PostalAddress',
      streetAddress: address ?? undefined,
      ...MARKET_CITIES[market],
    },
  };
}

/** The run as a schema.org event, with its next performances as sub-events. */
export function buildTheaterEvent(
  production: ProductionDetail,
  venue: VenueDetail,
  {publicUrl, language}: {publicUrl: string; language: Language},
): object {
  const {averageRating, ratingCount, upcomingStartTimes} = production;
  const ticketUrl = getAvailableTicketUrl(production);
  const event = {
    '@type': 'TheaterEvent',
    name: production.title,
    location: buildLocation(venue),
    ...(ticketUrl && {offers: {'@type': 'Offer', url: ticketUrl}}),
  };
  return {
    '@context': 'https://schema.org',
    ...event,
    url: publicUrl + buildLinkPath('production', production.id),
    image: publicUrl + getPosterPath(production, 'full', language),
    description: production.synopsis ?? undefined,
    startDate: production.openingDate,
    endDate: production.closingDate ?? undefined,
    workPerformed: {'@type': 'CreativeWork', name: production.work.title},
    ...(averageRating !== null && {
      aggregateRating: {
        '@type': 'AggregateRating',
        ratingValue: averageRating,
        ratingCount,
        worstRating: 1,
        bestRating: 10,
      },
    }),
    subEvent: upcomingStartTimes
      .slice(0, MAX_SUB_EVENT_COUNT)
      .map(startDate => ({...event, startDate})),
  };
}
