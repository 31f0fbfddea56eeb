import type {Credit, VenueSummary} from '@bambalina/core/catalogue/production';
import {sql, type SQL} from 'drizzle-orm';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {selectCard, venueSummaryJson} from './card';
import {creditJson} from './productionDetail';
import {selectParameter, type SearchMatcher} from './searchMatchers';
import {credits, productions, venues, works} from './tables';

// Literals, because PostgreSQL replans a statement whose limit is a parameter.
const MAX_PRODUCTION_COUNT = sql`30`;
const MAX_VENUE_COUNT = sql`10`;
/** Bounds the works or credits that a common word joins to productions. */
const MAX_CANDIDATE_COUNT = sql`300`;
/** A credit ranks below a title that matches equally well. */
const CREDIT_WEIGHT = sql`0.74`;

const RANKED_COLUMNS = sql`${productions.id}, ${productions.closingDate}, ${productions.ratingCount}`;
// A current production has a later closing date than a closed one, or none.
const KEEP_BEST_PRODUCTIONS = sql`
  order by score desc, closing_date desc nulls first, rating_count desc, id
  limit ${MAX_PRODUCTION_COUNT}`;

function selectTitleMatches({buildCondition, buildScore}: SearchMatcher): SQL {
  return sql`
    select ${RANKED_COLUMNS}, ${buildScore(productions.foldedTitle)} as score,
      null::integer as credit_position
    from ${productions}
    where ${buildCondition(productions.foldedTitle)}`;
}

function selectWorkMatches({buildCondition, buildScore}: SearchMatcher): SQL {
  return sql`
    select ${RANKED_COLUMNS}, score, null::integer from (
      select ${works.id} as work_id, ${buildScore(works.foldedTitle)} as score
      from ${works}
      where ${buildCondition(works.foldedTitle)}
      order by score desc limit ${MAX_CANDIDATE_COUNT}
    ) candidates join ${productions} using (work_id)`;
}

function selectCreditMatches({buildCondition, buildScore}: SearchMatcher): SQL {
  return sql`
    select ${RANKED_COLUMNS}, score * ${CREDIT_WEIGHT}, position from (
      select ${credits.productionId}, ${credits.position}, ${buildScore(credits.foldedName)} as score
      from ${credits}
      where ${selectParameter('includesCredits', 'boolean')}
        and ${buildCondition(credits.foldedName)}
      order by score desc limit ${MAX_CANDIDATE_COUNT}
    ) candidates join ${productions} on ${productions.id} = production_id`;
}

/** Selects `id` and `credit_position` of the best productions, in order. */
export function selectRankedProductions(matcher: SearchMatcher): SQL {
  return sql`
    with matches as (
      (${selectTitleMatches(matcher)} ${KEEP_BEST_PRODUCTIONS})
      union all (${selectWorkMatches(matcher)} ${KEEP_BEST_PRODUCTIONS})
      union all (${selectCreditMatches(matcher)})
    ), best_matches as (
      select distinct on (id) * from matches
      order by id, score desc, credit_position
    )
    select id, credit_position from best_matches ${KEEP_BEST_PRODUCTIONS}`;
}

export function selectRankedVenues({
  buildCondition,
  buildScore,
}: SearchMatcher): SQL {
  return sql`
    select * from ${venues}
    where ${buildCondition(venues.foldedName)}
    order by ${buildScore(venues.foldedName)} desc, length(${venues.foldedName}), ${venues.id}
    limit ${MAX_VENUE_COUNT}`;
}

const matchJson = selectJsonObject({
  card: selectCard(sql`ranked.id`),
  matchedCredit: sql<Credit | null>`(
    select ${creditJson} from ${credits}
    where ${credits.productionId} = ranked.id
      and ${credits.position} = ranked.credit_position
  )`,
});

export function defineSearchQuery(matcher: SearchMatcher) {
  const results = selectJsonObject({
    productions: sql<SelectedValue<typeof matchJson>[]>`array(
      select ${matchJson} from (${selectRankedProductions(matcher)}) as ranked
    )`,
    venues: sql<VenueSummary[]>`array(
      select ${venueSummaryJson} from (${selectRankedVenues(matcher)}) as ${venues}
    )`,
  });
  return definePreparedQuery(db =>
    db
      .select({results})
      .from(sql`(select) as single_row`)
      .prepare(`search_catalogue_by_${matcher.name}`),
  );
}
