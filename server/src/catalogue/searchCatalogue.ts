import type {SearchResults} from '@bambalina/core/catalogue/search';
import {foldText} from '@bambalina/core/text/foldText';
import {sql} from 'drizzle-orm';
import type {Database, PooledDatabase} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {loadCards} from './cardCache';
import {correctSpelling} from './correctSpelling';
import {
  buildSearchParams,
  prefixMatcher,
  similarityMatcher,
  type SearchMatcher,
} from './searchMatchers';
import {defineSearchQuery} from './searchQuery';

// A shorter query resembles too many names to be useful.
const MIN_TYPO_QUERY_LENGTH = 4;

function defineSearch(matcher: SearchMatcher) {
  const searchQuery = defineSearchQuery(matcher);
  return async (
    db: Database,
    query: string,
    now: number,
  ): Promise<SearchResults> => {
    const {results} = getOnlyRow(
      await searchQuery(db).execute(buildSearchParams(query)),
    );
    const references = results.productions.map(match => match.production);
    const cards = await loadCards(db, references, now);
    return {
      productions: results.productions.flatMap(
        ({production: [id], matchedCredit}) => {
          const card = cards.get(id);
          return card ? Object.assign(card, {matchedCredit}) : [];
        },
      ),
      venues: results.venues,
    };
  };
}

const searchByPrefix = defineSearch(prefixMatcher);
const searchBySimilarity = defineSearch(similarityMatcher);

function hasMatch({productions, venues}: SearchResults): boolean {
  return productions.length + venues.length > 0;
}

/**
 * Returns the first of these that finds anything: the query as typed, the query
 * with its spelling corrected, and titles or venue names that resemble it.
 */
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
  if (hasMatch(results) || query.length < MIN_TYPO_QUERY_LENGTH) {
    return results;
  }

  const correctedQuery = await correctSpelling(db, query);
  const correctedResults = await searchByPrefix(db, correctedQuery, now);
  if (hasMatch(correctedResults)) {
    return correctedResults;
  }

  return runTransaction(db, async tx => {
    // At the default of 0.6, "bernrd" misses "Bernarda".
    await tx.execute(sql`set local pg_trgm.word_similarity_threshold = 0.5`);
    return searchBySimilarity(tx, query, now);
  });
}
