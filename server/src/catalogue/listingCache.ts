import type {Market} from '@bambalina/core/catalogue/markets';
import {MINUTE_MS} from '@bambalina/core/time/durations';
import type {ServerContext} from '../context';
import {coalesceCalls} from './coalesceCalls';
import {getCatalogueVersion, loadListing, loadRatings} from './listingQueries';
import {
  applyRatings,
  createSnapshot,
  type ListingSnapshot,
} from './listingSnapshot';

const MAX_RATINGS_AGE_MS = 500;

interface CacheEntry {
  snapshot: ListingSnapshot;
  catalogueVersion: number;
  /** Statuses and upcoming start times change only between minutes. */
  minuteStart: number;
  /** From `performance.now()`, which no adjustment of the clock affects. */
  ratingsLoadedAt: number;
}

function createMarketCache({db, clock}: ServerContext, market: Market) {
  let entry: CacheEntry | undefined;

  async function refreshEntry(cached?: CacheEntry): Promise<CacheEntry> {
    const startedAt = performance.now();
    const minuteStart = Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
    // Read before the cards, so that an edit between the two causes a reload.
    const catalogueVersion = await getCatalogueVersion(db);
    if (
      cached?.catalogueVersion !== catalogueVersion ||
      cached.minuteStart !== minuteStart
    ) {
      const snapshot = createSnapshot(
        await loadListing(db, market, minuteStart),
      );
      return {
        snapshot,
        catalogueVersion,
        minuteStart,
        ratingsLoadedAt: startedAt,
      };
    }
    if (startedAt - cached.ratingsLoadedAt < MAX_RATINGS_AGE_MS) {
      return cached;
    }
    const productionIds = cached.snapshot.items.map(({card}) => card.id);
    const snapshot = applyRatings(
      cached.snapshot,
      await loadRatings(db, productionIds),
    );
    return {...cached, snapshot, ratingsLoadedAt: startedAt};
  }

  return {
    getSnapshot: coalesceCalls(async () => {
      entry = await refreshEntry(entry);
      return entry.snapshot;
    }),
  };
}

/**
 * Holds each market's listing in this process. An edit made through any process
 * shows at once, and a rating within `MAX_RATINGS_AGE_MS`.
 */
export function createListingCaches(context: ServerContext) {
  return {
    BUE: createMarketCache(context, 'BUE'),
    BWY: createMarketCache(context, 'BWY'),
    WE: createMarketCache(context, 'WE'),
  };
}
