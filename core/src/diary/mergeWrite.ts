import {applyWrite, getLatestVisitId} from './applyWrite';
import {
  EMPTY_ENTRY,
  type DiaryState,
  type DiaryWrite,
  type EntryValues,
} from './change';
import type {Visit} from './entry';
import {insertEvent, summarizeTimeline, type TimelineEvent} from './timeline';
import {getInitialVisitId, sortVisits} from './visits';

/** A separately versioned value. `date:` and `note:` take a visit id. */
type FieldKey = 'score' | 'review' | `date:${string}` | `note:${string}`;

type FieldTimes = Partial<Record<FieldKey, number>>;

/** When each part of a `DiaryState` last changed. It holds no user content. */
export interface DiaryClocks {
  fieldTimes: FieldTimes;
  timeline: TimelineEvent[];
}

export interface DiaryRecord {
  state: DiaryState;
  clocks: DiaryClocks;
}

export const EMPTY_RECORD: DiaryRecord = {
  state: {entry: null, watchlistAddedAt: null},
  clocks: {fieldTimes: {}, timeline: []},
};

/**
 * Merges a write that may arrive out of order. For each field the write with
 * the later `changedAt` wins, and a removal clears only older fields.
 */
export function mergeWrite(
  {state, clocks}: DiaryRecord,
  write: DiaryWrite,
): DiaryRecord {
  const {change, changedAt, localDate} = write;
  const timeline =
    change.kind === 'removeVisit'
      ? clocks.timeline
      : insertEvent(clocks.timeline, {kind: change.kind, changedAt, localDate});
  const {creation, lastRemoval, watchlistAddedAt} = summarizeTimeline(timeline);

  const removedAt = lastRemoval?.changedAt ?? 0;
  const winningKeys = listFieldKeys({state, clocks}, write).filter(
    key => changedAt >= Math.max(clocks.fieldTimes[key] ?? 0, removedAt),
  );
  const fieldTimes = updateFieldTimes(clocks.fieldTimes, winningKeys, write);
  const values = combineEntries(
    state.entry ?? EMPTY_ENTRY,
    applyWrite(state, write).entry ?? EMPTY_ENTRY,
    winningKeys,
  );
  const entry = creation
    ? applyDefaultDate(values, fieldTimes, creation, write.productionId)
    : null;
  return {state: {entry, watchlistAddedAt}, clocks: {fieldTimes, timeline}};
}

function listFieldKeys(
  {state, clocks}: DiaryRecord,
  {change, productionId}: DiaryWrite,
): FieldKey[] {
  switch (change.kind) {
    case 'saveEntry': {
      const {score, reviewText, hasSpoilers, seenOn} = change.fields;
      const keys: FieldKey[] = [];
      if (score !== undefined) {
        keys.push('score');
      }
      if (reviewText !== undefined || hasSpoilers !== undefined) {
        keys.push('review');
      }
      if (seenOn !== undefined) {
        keys.push(`date:${getLatestVisitId(state.entry, productionId)}`);
      }
      return keys;
    }
    case 'removeEntry':
      return Object.keys(clocks.fieldTimes) as FieldKey[];
    case 'saveVisit':
      return change.fields.note === undefined
        ? [`date:${change.visitId}`]
        : [`date:${change.visitId}`, `note:${change.visitId}`];
    case 'removeVisit':
      return [`date:${change.visitId}`, `note:${change.visitId}`];
    case 'addToWatchlist':
    case 'removeFromWatchlist':
      return [];
  }
}

function updateFieldTimes(
  fieldTimes: FieldTimes,
  winningKeys: FieldKey[],
  {change, changedAt}: DiaryWrite,
): FieldTimes {
  if (change.kind === 'removeEntry') {
    // The timeline's removal event versions the cleared fields from here on.
    const clearedKeys = new Set<string>(winningKeys);
    return Object.fromEntries(
      Object.entries(fieldTimes).filter(([key]) => !clearedKeys.has(key)),
    );
  }
  return {
    ...fieldTimes,
    ...Object.fromEntries(winningKeys.map(key => [key, changedAt])),
  };
}

/** Takes `winningKeys` from `incoming` and every other field from `stored`. */
function combineEntries(
  stored: EntryValues,
  incoming: EntryValues,
  winningKeys: FieldKey[],
): EntryValues {
  const selectSource = (key: FieldKey) =>
    winningKeys.includes(key) ? incoming : stored;
  const visitIds = new Set(
    [...stored.visits, ...incoming.visits].map(({id}) => id),
  );
  const visits = [...visitIds].flatMap(id => {
    const dateSource = findVisit(selectSource(`date:${id}`), id);
    const note = findVisit(selectSource(`note:${id}`), id)?.note ?? null;
    return dateSource ? [{id, seenOn: dateSource.seenOn, note}] : [];
  });
  const {reviewText, hasSpoilers} = selectSource('review');
  return {
    score: selectSource('score').score,
    reviewText,
    hasSpoilers,
    visits: sortVisits(visits),
  };
}

function findVisit(entry: EntryValues, id: string): Visit | undefined {
  return entry.visits.find(visit => visit.id === id);
}

/** Until the user edits it, the initial visit follows the entry's creation. */
function applyDefaultDate(
  entry: EntryValues,
  fieldTimes: FieldTimes,
  creation: TimelineEvent,
  productionId: string,
): EntryValues {
  const id = getInitialVisitId(productionId);
  const editedAt = fieldTimes[`date:${id}`];
  if (editedAt !== undefined && editedAt >= creation.changedAt) {
    return entry;
  }
  const visits = entry.visits.filter(visit => visit.id !== id);
  if (creation.kind === 'saveEntry') {
    visits.push({id, seenOn: creation.localDate, note: null});
  }
  return {...entry, visits: sortVisits(visits)};
}
