import type {SearchResults} from '@bambalina/core/catalogue/search';
import {foldText} from '@bambalina/core/text/foldText';
import {sql} from 'drizzle-orm';
import type {Database, PooledDatabase} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {toCard} from './card';
import {getMarketDates} from './marketDates';
import {prefixMatcher, typoMatcher, type SearchMatcher} from './searchMatchers';
import {defineSearchQuery} from './searchQuery';

// A shorter query starts, or resembles, too many names to be useful.
const MIN_CREDIT_QUERY_LENGTH = 3;
const MIN_TYPO_QUERY_LENGTH = 4;

function defineSearch(matcher: SearchMatcher) {
  const searchQuery = defineSearchQuery(matcher);
  return async (
    db: Database,
    query: string,
    now: number,
  ): Promise<SearchResults> => {
    const marketDates = getMarketDates(now);
    const {results} = getOnlyRow(
      await searchQuery(db).execute({
        query,
        includesCredits: query.length >= MIN_CREDIT_QUERY_LENGTH,
        ...matcher.getParameters(query),
      }),
    );
    return {
      productions: results.productions.map(({card, matchedCredit}) => ({
        ...toCard(card, marketDates),
        matchedCredit,
      })),
      venues: results.venues,
    };
  };
}

const searchByPrefix = defineSearch(prefixMatcher);
const searchWithTypo = defineSearch(typoMatcher);

/** Assumes a typo only when nothing matches the query as typed. */
export async function searchCatalogue(
  db: PooledDatabase,
  text: string,
  now: number,
): Promise<SearchResults> {
  const query = foldText(text);
  if (query === '') {
    return {productions: [], venues: []};
  }
  const results = await searchByPrefix(db, query, now);
  const hasMatch = results.productions.length + results.venues.length > 0;
  if (hasMatch || query.length < MIN_TYPO_QUERY_LENGTH) {
    return results;
  }
  return runTransaction(db, async tx => {
    // At the default of 0.6, "bernrda" misses "Bernarda".
    await tx.execute(sql`set local pg_trgm.word_similarity_threshold = 0.4`);
    return searchWithTypo(tx, query, now);
  });
}
