import {idSchema, localDateSchema} from '@bambalina/core/validation/scalars';
import {desc, sql} from 'drizzle-orm';
import {z} from 'zod';
import {decodeCursor} from '../http/cursor';
import type {EntryRow} from './entry';
import {logEntries} from './tables';

// Keyset pagination of one user's entries: latest seen first, undated last.

const seenDate = sql`coalesce(${logEntries.seenOn}, '-infinity')`;
const sortKeySchema = z.tuple([localDateSchema.nullable(), idSchema]);

export const seenOrder = [desc(seenDate), desc(logEntries.id)];

export const isAfterSeenCursor = sql`(${seenDate}, ${logEntries.id})
  < (${sql.placeholder('cursorDate')}::date, ${sql.placeholder('cursorId')}::uuid)`;

export function decodeSeenCursor(cursor: string | undefined) {
  const [seenOn, cursorId] = decodeCursor(cursor, sortKeySchema) ?? [
    'infinity',
    null,
  ];
  return {cursorDate: seenOn ?? '-infinity', cursorId};
}

export function getSeenSortKey({entry}: {entry: EntryRow}) {
  return [entry.seenOn, entry.id];
}
