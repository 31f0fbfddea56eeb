import type {Visit} from './entry';
import type {EntryFields, VisitFields} from './fields';

export interface EntryValues {
  score: number | null;
  reviewText: string | null;
  hasSpoilers: boolean;
  /** In `sortVisits` order. */
  visits: Visit[];
}

/** What one user has recorded about one production. */
export interface DiaryState {
  entry: EntryValues | null;
  watchlistAddedAt: number | null;
}

export type DiaryChange =
  | {kind: 'saveEntry'; fields: EntryFields}
  | {kind: 'removeEntry'}
  | {kind: 'saveVisit'; visitId: string; fields: VisitFields}
  | {kind: 'removeVisit'; visitId: string}
  | {kind: 'addToWatchlist'}
  | {kind: 'removeFromWatchlist'};

export interface DiaryWrite {
  productionId: string;
  change: DiaryChange;
  /** When the user acted, in epoch milliseconds. */
  changedAt: number;
  /** The user's date at `changedAt`. */
  localDate: string;
}

export const EMPTY_ENTRY: EntryValues = {
  score: null,
  reviewText: null,
  hasSpoilers: false,
  visits: [],
};

export function hasFutureDate({change, localDate}: DiaryWrite): boolean {
  return 'fields' in change && (change.fields.seenOn ?? '') > localDate;
}
