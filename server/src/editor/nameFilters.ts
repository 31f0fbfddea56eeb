import {foldText} from '@bambalina/core/text/foldText';
import {idSchema} from '@bambalina/core/validation/scalars';
import {and, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {z} from 'zod';
import {decodeCursor} from '../http/cursor';

// Each filter is undefined when its query parameter is absent, which `and` skips.

const GENERIC_WORDS_PATTERN =
  '\\m(the|el|la|los|las|theatre|theater|teatro|sala)\\M';
const MIN_DUPLICATE_SIMILARITY = 0.5;

export const foldedTextSchema = z.string().regex(/^[\p{L}\p{N} ]*$/u);

export function containsWords(
  foldedName: SQLWrapper,
  searchText: string | undefined,
): SQL | undefined {
  if (!searchText) {
    return undefined;
  }
  const foldedText = foldText(searchText);
  if (foldedText === '') {
    return sql`false`;
  }
  return and(
    ...foldedText
      .split(' ')
      .map(word => sql`${foldedName} like ${`%${word}%`}`),
  );
}

function removeGenericWords(foldedName: SQLWrapper | string): SQL {
  return sql`regexp_replace(${foldedName}, ${GENERIC_WORDS_PATTERN}, '', 'g')`;
}

/** "The Apollo" is similar to "Apollo Theatre", and "Lyric Theatre" is not. */
export function isSimilarName(
  foldedName: SQLWrapper,
  name: string | undefined,
): SQL | undefined {
  if (name === undefined) {
    return undefined;
  }
  const keywords = removeGenericWords(foldText(name));
  // The <% operator narrows the rows through the trigram index.
  return sql`(${foldedName} = ${foldText(name)} or (
    ${keywords} <% ${foldedName}
    and similarity(${keywords}, ${removeGenericWords(foldedName)}) >= ${MIN_DUPLICATE_SIMILARITY}
  ))`;
}

export function isAfterNameCursor(
  foldedName: SQLWrapper,
  id: SQLWrapper,
  cursor: string | undefined,
): SQL | undefined {
  const sortKey = decodeCursor(cursor, z.tuple([foldedTextSchema, idSchema]));
  return sortKey && sql`(${foldedName}, ${id}) > ${sortKey}`;
}
