import type {Card} from './production';

export const LISTING_SORTS = [
  'nextPerformance',
  'rating',
  'popularity',
  'closingSoon',
] as const;

export type ListingSort = (typeof LISTING_SORTS)[number];

export interface ListingResult {
  production: Card;
  nextStartTime: string | null;
}

type Comparator = (first: ListingResult, second: ListingResult) => number;

/** Earliest first, and null last. */
function compareDates(first: string | null, second: string | null): number {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
}

const compareRatingCounts: Comparator = (first, second) =>
  second.production.ratingCount - first.production.ratingCount;

const COMPARATORS: Record<ListingSort, Comparator> = {
  nextPerformance: (first, second) =>
    compareDates(first.nextStartTime, second.nextStartTime),
  rating: (first, second) =>
    (second.production.averageRating ?? 0) -
    (first.production.averageRating ?? 0),
  popularity: compareRatingCounts,
  closingSoon: (first, second) =>
    compareDates(first.production.closingDate, second.production.closingDate),
};

/** A tie goes to the production with more ratings, then keeps the order of `results`. */
export function sortListing<Result extends ListingResult>(
  results: Result[],
  sort: ListingSort,
): Result[] {
  return [...results].sort(
    (first, second) =>
      COMPARATORS[sort](first, second) || compareRatingCounts(first, second),
  );
}
