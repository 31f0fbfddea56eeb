import {sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow, SINGLE_ROW} from '../database/rows';
import {foldedQuery, hasWordPrefix} from './searchMatchers';
import {searchTerms} from './tables';

const MIN_WORD_LENGTH = sql`3`;
const MAX_WORD_LENGTH = sql`20`;
/** Bounds the cost of counting the uses of a common word. */
const MAX_USE_COUNT = sql`200`;

/** `typed_word` with one letter inserted, replaced, deleted or swapped with the next. */
const singleEdits = sql`
  with splits as (
    select left(typed_word, index) as head, substr(typed_word, index + 1) as tail
    from generate_series(0, length(typed_word)) as index
  )
  select head || letter || unnest(array[tail, substr(tail, 2)])
  from splits, string_to_table('abcdefghijklmnopqrstuvwxyz', null) as letter
  union all
  select head || unnest(array[substr(tail, 2), reverse(left(tail, 2)) || substr(tail, 3)])
  from splits`;

const mostUsedEdit = sql`
  select spelling from (${singleEdits}) as edits(spelling), lateral (
    select from ${searchTerms} where ${searchTerms.word} = spelling limit ${MAX_USE_COUNT}
  ) as uses
  group by spelling order by count(*) desc, spelling limit 1`;

// The ordering makes the planner probe the index instead of scanning for a match.
const firstCompletion = sql`
  select ${searchTerms.word} from ${searchTerms}
  where ${hasWordPrefix(sql`typed_word`)}
  order by ${searchTerms.word} using ~<~ limit 1`;

/** For a query that binds `query`. */
export const correctedQuery = sql<string>`(
  select string_agg(coalesce(
    case when length(typed_word) between ${MIN_WORD_LENGTH} and ${MAX_WORD_LENGTH}
      and (${firstCompletion}) is null then (${mostUsedEdit}) end,
    typed_word
  ), ' ' order by position)
  from string_to_table(${foldedQuery}, ' ') with ordinality as words(typed_word, position)
)`;

const correctionQuery = definePreparedQuery(db =>
  db.select({correctedQuery}).from(SINGLE_ROW).prepare('correct_spelling'),
);

/** Replaces each word that starts no catalogue word with the most used one a single edit away. */
export async function correctSpelling(
  db: Database,
  query: string,
): Promise<string> {
  return getOnlyRow(await correctionQuery(db).execute({query})).correctedQuery;
}
