import {foldText} from '../text/foldText';
import {addDaysToDate} from '../time/localDate';
import {formatMarketTime, type UtcOffsets} from '../time/marketTime';
import {getLocalDate} from '../time/startTime';
import {listDayRanges, type DayFilter} from './dayFilter';
import type {Genre} from './genres';
import type {ListingCard} from './listing';
import {getProductionStatus} from './status';

const OPENING_WINDOW_DAY_COUNT = 60;

export interface ListingFilters extends DayFilter {
  genres: Genre[];
  area: string | null;
  minRating: number | null;
}

export const NO_FILTERS: ListingFilters = {
  genres: [],
  weekdays: [],
  days: [],
  area: null,
  minRating: null,
};

export function hasActiveFilter(filters: ListingFilters): boolean {
  const {genres, weekdays, days, area, minRating} = filters;
  const chipCount = genres.length + weekdays.length + days.length;
  return chipCount > 0 || area !== null || minRating !== null;
}

/** An upcoming production is listed when it opens on or before the returned date. */
export function getLastListedOpeningDate(today: string): string {
  return addDaysToDate(today, OPENING_WINDOW_DAY_COUNT);
}

// Folding is slow on Hermes, and hundreds of cards share a few areas.
function createAreaMatcher(selectedArea: string) {
  const selectedKey = foldText(selectedArea);
  const resultsByArea = new Map<string | null, boolean>();
  return (area: string | null): boolean => {
    const isMatch =
      resultsByArea.get(area) ??
      (area !== null && foldText(area) === selectedKey);
    resultsByArea.set(area, isMatch);
    return isMatch;
  };
}

/** The filter of both the server and the app. Cards may be days older than `now`. */
export function createListingFilter(
  filters: ListingFilters,
  utcOffsets: UtcOffsets,
  now: number,
) {
  const {genres, area, minRating} = filters;
  const marketTime = formatMarketTime(now, utcOffsets);
  const today = getLocalDate(marketTime);
  const lastOpeningDate = getLastListedOpeningDate(today);
  const dayRanges = listDayRanges(filters, utcOffsets, now);
  const hasDayFilter = dayRanges.length > 0;
  const matchesArea = area === null ? () => true : createAreaMatcher(area);

  const isListed = (card: ListingCard) =>
    card.openingDate <= lastOpeningDate &&
    getProductionStatus(card, today) !== 'closed';
  const matchesGenres = (card: ListingCard) =>
    genres.length === 0 || genres.some(genre => card.genres.includes(genre));
  const matchesRating = (card: ListingCard) =>
    minRating === null || (card.averageRating ?? 0) >= minRating;
  const isOnSelectedDay = (startTime: string) =>
    !hasDayFilter ||
    dayRanges.some(({start, end}) => startTime >= start && startTime < end);

  /** Returns the card's next start time on any of the selected days. */
  function findNextStartTime(card: ListingCard): string | null {
    return (
      card.localStartTimes.find(
        startTime => startTime >= marketTime && isOnSelectedDay(startTime),
      ) ?? null
    );
  }

  function matchesCard(card: ListingCard): boolean {
    return (
      matchesGenres(card) &&
      matchesRating(card) &&
      matchesArea(card.venue.area) &&
      isListed(card) &&
      (!hasDayFilter || findNextStartTime(card) !== null)
    );
  }

  return {today, matchesCard, findNextStartTime};
}
