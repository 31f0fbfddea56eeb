import {sql, type Column, type SQL} from 'drizzle-orm';
import {productions, searchTerms, venues, works} from './tables';

/** Finds what matches the placeholder `query`. A score is from 0 to 1. */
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
const MIN_CREDIT_QUERY_LENGTH = sql`3`;
const LAST_CHARACTER = sql`chr(1114111)`;

/**
 * Folded, so it has no `%` or `_` to escape. The subquery hides the value from the
 * planner, which then reuses one plan: planning takes longer than the search.
 */
export const foldedQuery = sql`(select ${sql.placeholder('query')}::text)`;

/** For a query on `search_terms`. */
export function hasWordPrefix(prefix: SQL): SQL {
  return sql`${searchTerms.word} ~>=~ ${prefix} and ${searchTerms.word} ~<~ (${prefix} || ${LAST_CHARACTER})`;
}

const queryWords = sql`string_to_table(${foldedQuery}, ' ') as query_word`;
const longestWord = sql`(select query_word from ${queryWords} order by length(query_word) desc limit 1)`;

const hasEveryPrefix = sql`${hasWordPrefix(longestWord)}
  and ' ' || ${searchTerms.foldedText} like all(array(
    select '% ' || query_word || '%' from ${queryWords} where query_word <> ${longestWord}
  ))`;

const prefixScore = sql`case
  when ${searchTerms.foldedText} = ${foldedQuery} then 1
  when concat(' ', ${searchTerms.foldedText}, ' ') like (select '% ' || ${foldedQuery} || ' %') then 0.8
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
        or (select length(${foldedQuery}) >= ${MIN_CREDIT_QUERY_LENGTH}))`,
  venueMatches: sql`
    select distinct ${searchTerms.venueId}, ${prefixScore} from ${searchTerms}
    where ${hasEveryPrefix} and ${searchTerms.venueId} is not null`,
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
