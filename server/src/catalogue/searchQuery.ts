import type {Credit, VenueSummary} from '@bambalina/core/catalogue/production';
import {sql, type SQL} from 'drizzle-orm';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {SINGLE_ROW} from '../database/rows';
import {venueSummaryJson} from './card';
import {cardReferenceJson} from './cardCache';
import {creditJson} from './productionDetail';
import type {SearchMatcher} from './searchMatchers';
import {credits, productions, venues} from './tables';

// Literals, because PostgreSQL replans a statement whose limit is a parameter.
const MAX_PRODUCTION_COUNT = sql`30`;
const MAX_VENUE_COUNT = sql`10`;
/** Leaves room for a production to match several times. */
const MAX_CANDIDATE_COUNT = sql`100`;

// A current production has a later closing date than a closed one, or none.
const MATCH_ORDER = sql`score desc, matches.closing_date desc nulls first`;

/** Selects `id`, `credit_position` and the rating totals of the best productions, in order. */
export function selectRankedProductions(matcher: SearchMatcher): SQL {
  return sql`
    with candidates as (
      select * from (${matcher.productionMatches}) as matches(id, score, closing_date, credit_position)
      order by ${MATCH_ORDER}, id
      limit ${MAX_CANDIDATE_COUNT}
    )
    select id, credit_position, rating_sum, rating_count
    from (
      select * from (select distinct on (id) * from candidates order by id, score desc, credit_position) as matches
      order by ${MATCH_ORDER}
      fetch first ${MAX_PRODUCTION_COUNT} rows with ties
    ) as matches
    join ${productions} using (id)
    order by ${MATCH_ORDER}, ${productions.ratingCount} desc, id
    limit ${MAX_PRODUCTION_COUNT}`;
}

export function selectRankedVenues(matcher: SearchMatcher): SQL {
  return sql`
    select ${venues}.* from (${matcher.venueMatches}) as matches(id, score)
    join ${venues} using (id)
    order by score desc, length(${venues.foldedName}), id
    limit ${MAX_VENUE_COUNT}`;
}

const matchJson = selectJsonObject({
  production: cardReferenceJson,
  matchedCredit: sql<Credit | null>`(
    select ${creditJson} from ${credits}
    where ${credits.productionId} = ${productions.id}
      and ${credits.position} = credit_position
  )`,
});

export function defineSearchQuery(matcher: SearchMatcher) {
  const results = selectJsonObject({
    productions: sql<SelectedValue<typeof matchJson>[]>`array(
      select ${matchJson} from (${selectRankedProductions(matcher)}) as ${productions}
    )`,
    venues: sql<VenueSummary[]>`array(
      select ${venueSummaryJson} from (${selectRankedVenues(matcher)}) as ${venues}
    )`,
  });
  return definePreparedQuery(db =>
    db
      .select({results})
      .from(SINGLE_ROW)
      .prepare(`search_catalogue_by_${matcher.name}`),
  );
}
