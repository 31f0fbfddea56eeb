import {idSchema, instantSchema} from '@bambalina/core/validation/scalars';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {z} from 'zod';
import {decodeCursor} from '../http/cursor';

// Keyset pagination for a list ordered by a timestamp and an id, both descending.
// Its sort key for `buildPage` is `[Date, id]`.

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export function isAfterTimeCursor(timestamp: SQLWrapper, id: SQLWrapper): SQL {
  return sql`(${timestamp}, ${id})
    < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;
}

/** Returns the values of the placeholders in `isAfterTimeCursor`. */
export function decodeTimeCursor(cursor: string | undefined) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sortKey
    ? {cursorTime: new Date(sortKey[0]), cursorId: sortKey[1]}
    : {cursorTime: 'infinity', cursorId: null};
}
