import type {Card} from '@bambalina/core/catalogue/production';
import type {Visit} from '@bambalina/core/diary/entry';
import {getSeenOn, listShownVisits} from '@bambalina/core/diary/visits';
import {
  sortWatchlist,
  summarizeRun,
  type RunSummary,
} from '@bambalina/core/diary/watchlist';
import type {Diary} from './diaryOverlay';

export interface SeenEntry {
  production: Card;
  score: number | null;
  seenOn: string | null;
  /** Never empty; latest first. */
  visits: Visit[];
  isPending: boolean;
}

export interface SavedProduction extends RunSummary {
  production: Card;
  addedAt: number;
  isPending: boolean;
}

export function listSeenEntries(diary: Diary): SeenEntry[] {
  return [...diary.values()].flatMap(({production, entry, isPending}) => {
    if (!entry) {
      return [];
    }
    const visits = listShownVisits(production.id, entry.visits);
    const seenOn = getSeenOn(visits);
    return {production, score: entry.score, seenOn, visits, isPending};
  });
}

export function listSavedProductions(
  diary: Diary,
  now: number,
): SavedProduction[] {
  return sortWatchlist(
    [...diary.values()].flatMap(({production, watchlistAddedAt, isPending}) =>
      watchlistAddedAt === null
        ? []
        : {
            production,
            addedAt: watchlistAddedAt,
            isPending,
            ...summarizeRun(production, now),
          },
    ),
  );
}
