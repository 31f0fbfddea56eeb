import type {Market} from '@bambalina/core/catalogue/markets';
import {getMinuteStart} from '@bambalina/core/time/durations';
import type {ServerContext} from '../context';
import {getCatalogueVersion} from './catalogueVersion';
import {coalesceCalls} from './coalesceCalls';
import {
  applyRatings,
  createSnapshot,
  type ListingSnapshot,
} from './listingSnapshot';
import {loadListing} from './loadListing';
import {getMarketDates} from './marketDates';
import {loadRatingChanges} from './ratingChanges';

const MAX_RATINGS_AGE_MS = 500;

interface CacheEntry {
  snapshot: ListingSnapshot;
  catalogueVersion: number;
  /** Statuses and upcoming start times change only between minutes. */
  minuteStart: number;
  /** For `loadRatingChanges`. */
  checkpoint: string;
  /** From `performance.now()`, which no adjustment of the clock affects. */
  ratingsLoadedAt: number;
}

function hasCurrentRatings({ratingsLoadedAt}: CacheEntry): boolean {
  return performance.now() - ratingsLoadedAt < MAX_RATINGS_AGE_MS;
}

function createMarketCache({db, clock}: ServerContext, market: Market) {
  let entry: CacheEntry | undefined;

  /** Returns the entry unless more than its ratings is out of date. */
  function findValidEntry(catalogueVersion: number): CacheEntry | undefined {
    return entry?.catalogueVersion === catalogueVersion &&
      entry.minuteStart === getMinuteStart(clock.now())
      ? entry
      : undefined;
  }

  async function loadEntry(): Promise<CacheEntry> {
    const ratingsLoadedAt = performance.now();
    // Read before the cards, so that an edit between the two causes a reload.
    const catalogueVersion = await getCatalogueVersion(db);
    const cached = findValidEntry(catalogueVersion);
    if (cached && hasCurrentRatings(cached)) {
      return cached;
    }
    const minuteStart = cached?.minuteStart ?? getMinuteStart(clock.now());
    const {checkpoint, ratingsById} = await loadRatingChanges(
      db,
      getMarketDates(minuteStart)[market],
      cached?.checkpoint ?? null,
    );
    const snapshot = cached
      ? applyRatings(cached.snapshot, ratingsById, minuteStart)
      : createSnapshot(await loadListing(db, market, minuteStart), minuteStart);
    return {
      snapshot,
      catalogueVersion,
      minuteStart,
      checkpoint,
      ratingsLoadedAt,
    };
  }

  const refreshSnapshot = coalesceCalls(async () => {
    entry = await loadEntry();
    return entry.snapshot;
  });

  return {
    async getSnapshot(): Promise<ListingSnapshot> {
      const cached = findValidEntry(await getCatalogueVersion(db));
      return cached && hasCurrentRatings(cached)
        ? cached.snapshot
        : refreshSnapshot();
    },
  };
}

/**
 * Holds each market's listing in this process. An edit made through any process
 * shows as soon as `getCatalogueVersion` does, and a rating within `MAX_RATINGS_AGE_MS`.
 */
export function createListingCaches(context: ServerContext) {
  return {
    BUE: createMarketCache(context, 'BUE'),
    BWY: createMarketCache(context, 'BWY'),
    WE: createMarketCache(context, 'WE'),
  };
}
