import {sql, type Column, type SQL} from 'drizzle-orm';

// A longer query keeps enough trigrams to match despite two swapped letters.
const MAX_TRANSPOSED_QUERY_LENGTH = 10;

/** Compares a folded column with the placeholder `query`, which is folded too. */
export interface SearchMatcher {
  name: string;
  buildCondition(column: Column): SQL;
  /** From 0 to 1. */
  buildScore(column: Column): SQL;
  /** Returns the values of the matcher's other placeholders. */
  getParameters(foldedQuery: string): object;
}

/**
 * The subquery hides the value from the planner, which then reuses one plan.
 * Planning a search takes longer than running it.
 */
export function selectParameter(
  name: string,
  type: 'text' | 'text[]' | 'boolean',
): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

const query = selectParameter('query', 'text');

/** Folded text has no `%` or `_` to escape. */
function buildWordStartPatterns(text: string): string[] {
  return [`${text}%`, `% ${text}%`];
}

function listTranspositions(text: string): string[] {
  const characters = [...text];
  return characters.slice(1).map((nextCharacter, index) =>
    characters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, nextCharacter)
      .join(''),
  );
}

const longestWord = selectParameter('longestWord', 'text');

/** Each word of the query starts a word of the column. */
export const prefixMatcher: SearchMatcher = {
  name: 'prefix',
  // The trigram index cannot serve `like all`, so it looks up the longest word.
  buildCondition: column => sql`
    (${column} like ${longestWord} || '%' or ${column} like '% ' || ${longestWord} || '%')
    and ' ' || ${column} like all(${selectParameter('wordPatterns', 'text[]')})`,
  buildScore: column => sql`case
    when ${column} = ${query} then 1
    when strpos(' ' || ${column} || ' ', ' ' || ${query} || ' ') > 0 then 0.8
    when starts_with(${column}, ${query}) then 0.7
    else 0.6
  end::real`,
  getParameters(foldedQuery) {
    const words = foldedQuery.split(' ');
    return {
      longestWord: words.reduce((longest, word) =>
        word.length >= longest.length ? word : longest,
      ),
      wordPatterns: words.map(word => `% ${word}%`),
    };
  },
};

const hasTransposition = (column: Column) =>
  sql`${column} like any(${selectParameter('transpositionPatterns', 'text[]')})`;

/** The column holds something like the query. Needs a lowered similarity threshold. */
export const typoMatcher: SearchMatcher = {
  name: 'typo',
  buildCondition: column =>
    sql`(${query} <% ${column} or ${hasTransposition(column)})`,
  buildScore: column => sql`(
    greatest(word_similarity(${query}, ${column}), (${hasTransposition(column)})::integer)
    + similarity(${query}, ${column})
  ) / 2`,
  getParameters: foldedQuery => ({
    transpositionPatterns:
      foldedQuery.length <= MAX_TRANSPOSED_QUERY_LENGTH
        ? listTranspositions(foldedQuery).flatMap(buildWordStartPatterns)
        : [],
  }),
};
