import {getLatestVisitId} from './applyWrite';
import {EMPTY_ENTRY, type DiaryChange, type EntryValues} from './change';
import type {EntryFields} from './fields';
import {getSeenOn} from './visits';

/** Returns the changes that save `edits`, without the values `entry` already has. */
export function buildEntryChanges(
  productionId: string,
  entry: EntryValues | null,
  edits: EntryFields,
): DiaryChange[] {
  const changes: DiaryChange[] = [];
  const {seenOn} = edits;
  if (seenOn !== undefined && (!entry || seenOn !== getSeenOn(entry.visits))) {
    // The date names its visit, because a retry or another phone's write can
    // make a different visit the latest before this one arrives.
    const visitId = getLatestVisitId(entry, productionId);
    changes.push({kind: 'saveVisit', visitId, fields: {seenOn}});
  }
  const fields = selectChangedFields(entry ?? EMPTY_ENTRY, edits);
  const needsCreation = !entry && changes.length === 0;
  if (needsCreation || Object.keys(fields).length > 0) {
    changes.push({kind: 'saveEntry', fields});
  }
  return changes;
}

function selectChangedFields(
  entry: EntryValues,
  {
    score = entry.score,
    reviewText = entry.reviewText,
    hasSpoilers = entry.hasSpoilers,
  }: EntryFields,
): EntryFields {
  const hasReviewChanged =
    reviewText !== entry.reviewText ||
    (reviewText !== null && hasSpoilers !== entry.hasSpoilers);
  return {
    ...(score !== entry.score && {score}),
    ...(hasReviewChanged && {reviewText, hasSpoilers}),
  };
}
