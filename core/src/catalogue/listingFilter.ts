import {
  createBitSet,
  intersectBitSets,
  uniteBitSets,
  type BitSet,
} from '../arrays/bitSet';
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
 * Each value is tested against the cards once, when a filter first selects it.
 */
export function indexListing({items, utcOffsets}: Listing, now: number) {
  const today = getMarketDate(now, utcOffsets);
  const lastOpeningDate = getLastListedOpeningDate(today);
  const listedSet = createBitSet(
    items,
    card =>
      card.openingDate <= lastOpeningDate &&
      getProductionStatus(card, today) !== 'closed',
  );

  const foldArea = memoize((area: string | null) => area && foldText(area));
  const knownAreas = new Set(items.map(({venue}) => foldArea(venue.area)));
  const getAreaSet = memoize((foldedArea: string) =>
    createBitSet(items, ({venue}) => foldArea(venue.area) === foldedArea),
  );
  const getRatingSet = memoize((minTenths: number) =>
    createBitSet(items, card => (card.averageRating ?? 0) >= minTenths / 10),
  );
  const getGenreSet = memoize((genre: Genre) =>
    createBitSet(items, ({genres}) => genres.includes(genre)),
  );
  const getWeekdaySet = memoize((weekday: number) =>
    createDaySet({weekdays: [weekday], days: []}),
  );
  const getRelativeDaySet = memoize((day: RelativeDay) =>
    createDaySet({weekdays: [], days: [day]}),
  );

  function createDaySet(dayFilter: DayFilter): BitSet {
    const findStartTime = createStartTimeFinder(dayFilter, utcOffsets, now);
    return createBitSet(items, card => findStartTime(card) !== null);
  }

  /** Values of one kind combine with OR, and kinds with AND. */
  function findMatches(filters: ListingFilters): BitSet {
    const {genres, weekdays, days, area, minRating} = filters;
    const foldedArea = area === null ? null : foldText(area);
    // Checked first, so that a caller's text never becomes a cache key.
    if (foldedArea !== null && !knownAreas.has(foldedArea)) {
      return [];
    }
    const setsByKind = [
      genres.map(getGenreSet),
      [...weekdays.map(getWeekdaySet), ...days.map(getRelativeDaySet)],
      foldedArea === null ? [] : [getAreaSet(foldedArea)],
      minRating === null ? [] : [getRatingSet(Math.ceil(minRating * 10))],
    ];
    return setsByKind
      .filter(sets => sets.length > 0)
      .map(sets => sets.reduce(uniteBitSets))
      .reduce(intersectBitSets, listedSet);
  }

  return {today, findMatches};
}

export type ListingIndex = ReturnType<typeof indexListing>;
