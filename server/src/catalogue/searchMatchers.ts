import {sql, type Column, type SQL} from 'drizzle-orm';
import {productions, searchTerms, venues, works} from './tables';

/** For a query that binds `buildSearchParams`. A score is from 0 to 1. */
export interface SearchMatcher {
  name: string;
  /** Selects id, score, closing date and credit position. An id may repeat. */
  productionMatches: SQL;
  /** Selects id and score. */
  venueMatches: SQL;
}

/** A credit ranks below a title that matches equally well. */
const CREDIT_WEIGHT = sql`0.74::real`;
/** A shorter query starts too many names to be useful. */
const MIN_CREDIT_QUERY_LENGTH = 3;
const LAST_CHARACTER = sql`chr(1114111)`;

/** `query` is folded, so it has no `%` or `_` to escape. */
export function buildSearchParams(query: string) {
  const [longestWord, ...otherWords] = query
    .split(' ')
    .sort((first, second) => second.length - first.length);
  return {
    query,
    longestWord,
    otherWordPatterns:
      otherWords.length > 0 ? otherWords.map(word => `% ${word}%`) : null,
    includesCredits: query.length >= MIN_CREDIT_QUERY_LENGTH,
  };
}

/**
 * The subquery hides the value from the planner, which then reuses one plan:
 * planning takes longer than the search.
 */
function selectParam(
  name: keyof ReturnType<typeof buildSearchParams>,
  type: 'text' | 'text[]' | 'boolean',
): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

export const foldedQuery = selectParam('query', 'text');
const longestWord = selectParam('longestWord', 'text');
const otherWordPatterns = selectParam('otherWordPatterns', 'text[]');

/** For a query on `search_terms`. */
export function hasWordPrefix(prefix: SQL): SQL {
  return sql`${searchTerms.word} ~>=~ ${prefix} and ${searchTerms.word} ~<~ (${prefix} || ${LAST_CHARACTER})`;
}

const hasEveryPrefix = sql`${hasWordPrefix(longestWord)}
  and (${otherWordPatterns} is null or ' ' || ${searchTerms.foldedText} like all(${otherWordPatterns}))`;

const hasWholePhrase = sql`${searchTerms.word} = ${longestWord} and (
  ${otherWordPatterns} is null
  or ' ' || ${searchTerms.foldedText} || ' ' like '% ' || ${foldedQuery} || ' %'
)`;

const prefixScore = sql`case
  when ${searchTerms.foldedText} = ${foldedQuery} then 1
  when ${hasWholePhrase} then 0.8
  when starts_with(${searchTerms.foldedText}, ${foldedQuery}) then 0.7
  else 0.6::real
end`;

/** Each word of the query starts a word of one title, credit or venue name. */
export const prefixMatcher: SearchMatcher = {
  name: 'prefix',
  productionMatches: sql`
    select ${searchTerms.productionId},
      ${prefixScore} * case when ${searchTerms.creditPosition} is null then 1 else ${CREDIT_WEIGHT} end,
      ${searchTerms.closingDate}, ${searchTerms.creditPosition}
    from ${searchTerms}
    where ${hasEveryPrefix} and ${searchTerms.productionId} is not null
      and (${searchTerms.creditPosition} is null
        or ${selectParam('includesCredits', 'boolean')})`,
  venueMatches: sql`
    select ${searchTerms.venueId}, max(${prefixScore}) from ${searchTerms}
    where ${hasEveryPrefix} and ${searchTerms.venueId} is not null
    group by ${searchTerms.venueId}`,
};

function selectSimilarity(column: Column): SQL {
  return sql`(word_similarity(${foldedQuery}, ${column}) + similarity(${foldedQuery}, ${column})) / 2`;
}

/** Part of a title or venue name shares many trigrams with the query. */
export const similarityMatcher: SearchMatcher = {
  name: 'similarity',
  productionMatches: sql`
    select ${productions.id}, ${selectSimilarity(productions.foldedTitle)}, ${productions.closingDate}, null::integer
    from ${productions}
    where ${foldedQuery} <% ${productions.foldedTitle}
    union all
    select ${productions.id}, ${selectSimilarity(works.foldedTitle)}, ${productions.closingDate}, null
    from ${works} join ${productions} on ${productions.workId} = ${works.id}
    where ${foldedQuery} <% ${works.foldedTitle} and ${works.foldedTitle} <> ${productions.foldedTitle}`,
  venueMatches: sql`
    select ${venues.id}, ${selectSimilarity(venues.foldedName)} from ${venues}
    where ${foldedQuery} <% ${venues.foldedName}`,
};
