import type {Page} from '@bambalina/core/api/pagination';
import type {z} from 'zod';
import {defineError} from './errors';

const invalidCursorError = defineError(400, 'invalid_cursor', {
  en: 'That page cursor isn’t valid.',
  es: 'Ese cursor de página no es válido.',
});

/** Returns the sort key that `buildPage` encoded, or undefined for page one. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw invalidCursorError();
  }
}

interface PageOptions<Row, Item> {
  limit: number;
  getSortKey: (row: Row) => unknown;
  toItem: (row: Row) => Item;
}

/** `rows` come from a query for `limit + 1`: the extra row signals a next page. */
export function buildPage<Row, Item>(
  rows: Row[],
  {limit, getSortKey, toItem}: PageOptions<Row, Item>,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => toItem(row)),
    nextCursor:
      lastRow === undefined
        ? null
        : Buffer.from(JSON.stringify(getSortKey(lastRow))).toString(
            'base64url',
          ),
  };
}
