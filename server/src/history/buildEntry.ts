import type {EntryValues} from '@bambalina/core/diary/change';
import {MAX_VISIT_NOTE_LENGTH} from '@bambalina/core/diary/fields';
import {getInitialVisitId} from '@bambalina/core/diary/visits';
import {countCodePoints} from '@bambalina/core/validation/text';
import {randomUUID} from 'node:crypto';
import type {HistoryRow} from './file/parseRow';
import type {Addition} from './planHistory';

/** An entry has one review, so any other joins its visit's private note, if it fits. */
function buildNote(
  {note, reviewText}: HistoryRow,
  entryReviewText: string | null,
): string | null {
  if (!reviewText || [note, entryReviewText].includes(reviewText)) {
    return note;
  }
  const text = note ? `${note}\n\n${reviewText}` : reviewText;
  return countCodePoints(text) <= MAX_VISIT_NOTE_LENGTH ? text : note;
}

/** The latest score and the latest review win. Each row is a visit. */
export function buildEntry({
  productionId,
  record,
  rows,
}: Addition): EntryValues {
  const storedEntry = record.state.entry;
  const review = storedEntry ?? rows.find(row => row.reviewText !== null);
  const reviewText = review?.reviewText ?? null;
  return {
    score: rows.find(({score}) => score !== null)?.score ?? null,
    reviewText,
    hasSpoilers: review?.hasSpoilers ?? false,
    visits: rows.map((row, index) => ({
      // With the initial id taken, a "Mark as seen" that syncs later adds no visit.
      id:
        index === 0 && !storedEntry
          ? getInitialVisitId(productionId)
          : randomUUID(),
      seenOn: row.seenOn,
      note: buildNote(row, reviewText),
    })),
  };
}
