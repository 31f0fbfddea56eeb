import {sql} from 'drizzle-orm';
import {isAfterTimeCursor} from '../database/newestFirst';
import type {EntryRow} from '../diary/entry';
import {logEntries} from '../diary/tables';

// Keyset pagination of entries, latest activity first. `decodeTimeCursor` binds it.

export const activityOrder = sql`${logEntries.activityAt} desc, ${logEntries.id} desc`;

export const isAfterActivityCursor = isAfterTimeCursor(
  logEntries.activityAt,
  logEntries.id,
);

export function getActivitySortKey({
  entry,
}: {
  entry: Pick<EntryRow, 'activityAt' | 'id'>;
}) {
  return [new Date(entry.activityAt), entry.id];
}
