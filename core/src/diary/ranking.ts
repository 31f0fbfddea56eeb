import {compareSeenDates} from './visits';

interface RankableEntry {
  production: {id: string};
  score: number | null;
  seenOn: string | null;
}

/**
 * Returns the scored entries, highest first, then most recently seen. The
 * production id breaks a remaining tie, so every phone shows the same order.
 */
export function rankEntries<Entry extends RankableEntry>(
  entries: Entry[],
): Entry[] {
  return entries
    .filter(({score}) => score !== null)
    .sort(
      (left, right) =>
        (right.score ?? 0) - (left.score ?? 0) ||
        compareSeenDates(left.seenOn, right.seenOn) ||
        (left.production.id < right.production.id ? -1 : 1),
    );
}
