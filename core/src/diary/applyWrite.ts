import {
  EMPTY_ENTRY,
  type DiaryState,
  type DiaryWrite,
  type EntryValues,
} from './change';
import type {Visit} from './entry';
import type {EntryFields, VisitFields} from './fields';
import {getInitialVisitId, sortVisits} from './visits';

/** Returns `state` after `write`, assuming that no later write exists. */
export function applyWrite(state: DiaryState, write: DiaryWrite): DiaryState {
  const {change} = write;
  const entry = state.entry ?? EMPTY_ENTRY;
  switch (change.kind) {
    case 'saveEntry':
      return setEntry(
        state,
        applyEntryFields(state.entry, change.fields, write),
      );
    case 'removeEntry':
      return {...state, entry: null};
    case 'saveVisit':
      return setEntry(state, {
        ...entry,
        visits: upsertVisit(entry.visits, change.visitId, change.fields),
      });
    case 'removeVisit': {
      const visits = entry.visits.filter(({id}) => id !== change.visitId);
      return {...state, entry: state.entry && {...entry, visits}};
    }
    case 'addToWatchlist':
      return {...state, watchlistAddedAt: write.changedAt};
    case 'removeFromWatchlist':
      return {...state, watchlistAddedAt: null};
  }
}

/** The visit that an entry's `seenOn` field edits. */
export function getLatestVisitId(
  entry: EntryValues | null,
  productionId: string,
): string {
  return entry?.visits[0]?.id ?? getInitialVisitId(productionId);
}

/** Creating an entry clears the watchlist; editing one does not. */
function setEntry(state: DiaryState, entry: EntryValues): DiaryState {
  return {entry, watchlistAddedAt: state.entry ? state.watchlistAddedAt : null};
}

function applyEntryFields(
  existingEntry: EntryValues | null,
  fields: EntryFields,
  {productionId, localDate}: DiaryWrite,
): EntryValues {
  const entry = existingEntry ?? EMPTY_ENTRY;
  const {
    score = entry.score,
    reviewText = entry.reviewText,
    hasSpoilers = entry.hasSpoilers,
    seenOn = existingEntry ? undefined : localDate,
  } = fields;
  return {
    score,
    reviewText,
    hasSpoilers: reviewText !== null && hasSpoilers === true,
    visits:
      seenOn === undefined
        ? entry.visits
        : upsertVisit(entry.visits, getLatestVisitId(entry, productionId), {
            seenOn,
          }),
  };
}

function upsertVisit(
  visits: Visit[],
  id: string,
  fields: VisitFields,
): Visit[] {
  const existingVisit = visits.find(visit => visit.id === id);
  const {seenOn, note = existingVisit?.note ?? null} = fields;
  const otherVisits = visits.filter(visit => visit.id !== id);
  return sortVisits([...otherVisits, {id, seenOn, note}]);
}
