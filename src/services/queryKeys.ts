import type {Market} from '@bambalina/core/catalogue/markets';

/** Queries whose data is the same for every user. */
export const catalogueKeys = {
  all: ['catalogue'] as const,
  listing: (market: Market) => ['catalogue', 'listing', market] as const,
  production: (productionId: string) =>
    ['catalogue', 'production', productionId] as const,
  venue: (venueId: string) => ['catalogue', 'venue', venueId] as const,
  performances: (productionId: string, month: string) =>
    ['catalogue', 'performances', productionId, month] as const,
  allVersions: ['catalogue', 'versions'] as const,
  versions: (productionId: string) =>
    ['catalogue', 'versions', productionId] as const,
  search: (query: string) => ['catalogue', 'search', query] as const,
};

/**
 * Every query that depends on who asks starts with `viewerKeys.root`, so it is
 * never shown to another user and is wiped when the session ends.
 */
export const viewerKeys = {
  all: ['viewer'] as const,
  root: (userId: string | null) => ['viewer', userId] as const,
  diary: (userId: string | null) => ['viewer', userId, 'diary'] as const,
  /** Prefix of profiles, reviews and feeds, which a diary write makes stale. */
  social: (userId: string | null) => ['viewer', userId, 'social'] as const,
};

/**
 * The data under `entries` and `people` is one item or pages of items, so the
 * result of a like or a follow can be written into all of it.
 */
export const socialKeys = {
  entries: (viewerId: string | null) =>
    [...viewerKeys.social(viewerId), 'entries'] as const,
  people: (viewerId: string | null) =>
    [...viewerKeys.social(viewerId), 'people'] as const,
  peopleLists: (viewerId: string | null) =>
    [...socialKeys.people(viewerId), 'lists'] as const,
};
