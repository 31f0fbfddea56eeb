import type {DiaryWrite, EntryValues} from '../diary/change';
import type {DiaryClocks, DiaryRecord} from '../diary/mergeWrite';
import {insertEvent} from '../diary/timeline';
import {sortVisits} from '../diary/visits';

export interface ImportedRecord extends DiaryRecord {
  state: DiaryRecord['state'] & {entry: EntryValues};
}

/**
 * Equals one `mergeWrite` per visit, then one for a new entry's score and review,
 * without copying the record each time. A stored entry gains only the visits.
 */
export function mergeImport(
  {state, clocks}: DiaryRecord,
  imported: EntryValues,
  time: Pick<DiaryWrite, 'changedAt' | 'localDate'>,
): ImportedRecord {
  const fieldTimes: DiaryClocks['fieldTimes'] = {...clocks.fieldTimes};
  for (const {id} of imported.visits) {
    fieldTimes[`date:${id}`] = time.changedAt;
    fieldTimes[`note:${id}`] = time.changedAt;
  }
  const timeline = insertEvent(clocks.timeline, {kind: 'saveVisit', ...time});
  const visits = sortVisits([
    ...(state.entry?.visits ?? []),
    ...imported.visits,
  ]);
  if (state.entry) {
    return {
      state: {...state, entry: {...state.entry, visits}},
      clocks: {fieldTimes, timeline},
    };
  }
  return {
    state: {entry: {...imported, visits}, watchlistAddedAt: null},
    clocks: {
      // An empty cell gets no clock, so an older offline write still fills it.
      fieldTimes: {
        ...fieldTimes,
        ...(imported.score !== null && {score: time.changedAt}),
        ...(imported.reviewText !== null && {review: time.changedAt}),
      },
      timeline: insertEvent(timeline, {kind: 'saveEntry', ...time}),
    },
  };
}
