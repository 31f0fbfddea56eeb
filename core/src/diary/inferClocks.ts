import type {DiaryState} from './change';
import type {DiaryClocks} from './mergeWrite';
import {insertEvent} from './timeline';

/**
 * Returns clocks for a state that was inserted in bulk, not by `mergeWrite`.
 * Without them, the next write would find no creation and delete the entry.
 */
export function inferClocks(
  {entry, watchlistAddedAt}: DiaryState,
  entryCreatedAt: number,
): DiaryClocks {
  const clocks: DiaryClocks = {fieldTimes: {}, timeline: []};
  // Only a saveEntry event uses its localDate, to add a default visit.
  const localDate = '';
  if (entry) {
    clocks.timeline = [
      {kind: 'saveVisit', changedAt: entryCreatedAt, localDate},
    ];
    if (entry.score !== null) {
      clocks.fieldTimes.score = entryCreatedAt;
    }
    if (entry.reviewText !== null) {
      clocks.fieldTimes.review = entryCreatedAt;
    }
    for (const {id} of entry.visits) {
      clocks.fieldTimes[`date:${id}`] = entryCreatedAt;
      clocks.fieldTimes[`note:${id}`] = entryCreatedAt;
    }
  }
  if (watchlistAddedAt !== null) {
    clocks.timeline = insertEvent(clocks.timeline, {
      kind: 'addToWatchlist',
      changedAt: watchlistAddedAt,
      localDate,
    });
  }
  return clocks;
}
