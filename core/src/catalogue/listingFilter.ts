import {memoize} from '../memoize';
import {foldText} from '../text/foldText';
import {addDaysToDate} from '../time/localDate';
import {
  formatMarketTime,
  getMarketDate,
  type UtcOffsets,
} from '../time/marketTime';
import {listDayRanges, type DayFilter, type RelativeDay} from './dayFilter';
import type {Genre} from './genres';
import type {Listing, ListingCard} from './listing';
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

/** Returns a function that finds a card's next start time on any of the selected days. */
export function createStartTimeFinder(
  dayFilter: DayFilter,
  utcOffsets: UtcOffsets,
  now: number,
) {
  const marketTime = formatMarketTime(now, utcOffsets);
  const dayRanges = listDayRanges(dayFilter, utcOffsets, now);
  const isOnSelectedDay = (startTime: string) =>
    dayRanges.length === 0 ||
    dayRanges.some(({start, end}) => startTime >= start && startTime < end);
  return ({localStartTimes}: ListingCard): string | null =>
    localStartTimes.find(
      startTime => startTime >= marketTime && isOnSelectedDay(startTime),
    ) ?? null;
}

/**
 * The filter of both the server and the app. Cards may be days older than `now`.
 * Each genre and day is tested against the cards once, when a filter first selects it.
 */
export function indexListing({items, utcOffsets}: Listing, now: number) {
  const today = getMarketDate(now, utcOffsets);
  const foldArea = memoize(foldText);

  // A column has one value for each of `items`.
  const areaColumn = items.map(({venue}) => venue.area && foldArea(venue.area));
  const ratingColumn = items.map(({averageRating}) => averageRating ?? 0);
  const lastOpeningDate = getLastListedOpeningDate(today);
  const listedColumn = items.map(
    card =>
      card.openingDate <= lastOpeningDate &&
      getProductionStatus(card, today) !== 'closed',
  );
  const getGenreColumn = memoize((genre: Genre) =>
    items.map(({genres}) => genres.includes(genre)),
  );
  const getWeekdayColumn = memoize((weekday: number) =>
    buildDayColumn({weekdays: [weekday], days: []}),
  );
  const getRelativeDayColumn = memoize((day: RelativeDay) =>
    buildDayColumn({weekdays: [], days: [day]}),
  );

  function buildDayColumn(dayFilter: DayFilter): boolean[] {
    const findStartTime = createStartTimeFinder(dayFilter, utcOffsets, now);
    return items.map(card => findStartTime(card) !== null);
  }

  /** Returns a function that tests the card at an index of `items`. */
  function createMatcher(filters: ListingFilters) {
    const {genres, weekdays, days, area, minRating} = filters;
    const foldedArea = area === null ? null : foldText(area);
    const genreColumns = genres.map(getGenreColumn);
    const dayColumns = [
      ...weekdays.map(getWeekdayColumn),
      ...days.map(getRelativeDayColumn),
    ];
    return (index: number): boolean =>
      listedColumn[index] === true &&
      matchesAnyColumn(genreColumns, index) &&
      matchesAnyColumn(dayColumns, index) &&
      (minRating === null || (ratingColumn[index] ?? 0) >= minRating) &&
      (foldedArea === null || areaColumn[index] === foldedArea);
  }

  return {today, createMatcher};
}

export type ListingIndex = ReturnType<typeof indexListing>;

/** With nothing selected, every card matches. */
function matchesAnyColumn(columns: boolean[][], index: number): boolean {
  // `some` and `for...of` allocate on every call, and this runs for every card.
  for (let columnIndex = 0; columnIndex < columns.length; columnIndex++) {
    if (columns[columnIndex]?.[index] === true) {
      return true;
    }
  }
  return columns.length === 0;
}
