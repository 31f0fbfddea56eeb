import type {Credit, VenueSummary} from '@bambalina/core/catalogue/production';
import {sql, type SQL} from 'drizzle-orm';
import {selectJsonObject} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {selectCard, venueSummaryJson, type CardRow} from './card';
import {isCurrent} from './isCurrent';
import {creditJson} from './productionDetail';
import type {SearchMatcher} from './searchMatchers';
import {credits, productions, venues, works} from './tables';

// Literals, because PostgreSQL replans a statement whose limit is a parameter.
const MAX_PRODUCTION_COUNT = sql`30`;
const MAX_VENUE_COUNT = sql`10`;
const MAX_CREDIT_COUNT = sql`300`;
/** A credit ranks below a title that matches equally well. */
const CREDIT_WEIGHT = sql`0.74`;

function selectProductionMatches({
  buildCondition,
  buildScore,
}: SearchMatcher): SQL<{card: CardRow; matchedCredit: Credit | null}[]> {
  const matchJson = selectJsonObject({
    card: selectCard(sql`ranked.production_id`),
    matchedCredit: sql`(
      select ${creditJson} from ${credits}
      where ${credits.productionId} = ranked.production_id
        and ${credits.position} = ranked.credit_position
    )`,
  });
  return sql`array(
    with matches (production_id, score, credit_position) as (
      select ${productions.id}, ${buildScore(productions.foldedTitle)}, null::integer
      from ${productions}
      where ${buildCondition(productions.foldedTitle)}
      union all
      select ${productions.id}, ${buildScore(works.foldedTitle)}, null
      from ${works} join ${productions} on ${productions.workId} = ${works.id}
      where ${buildCondition(works.foldedTitle)}
        and ${productions.foldedTitle} <> ${works.foldedTitle}
      union all (
        select ${credits.productionId}, ${buildScore(credits.foldedName)} * ${CREDIT_WEIGHT} as score,
          ${credits.position}
        from ${credits}
        where ${sql.placeholder('includesCredits')} and ${buildCondition(credits.foldedName)}
        order by score desc
        limit ${MAX_CREDIT_COUNT}
      )
    ), best_matches as (
      select distinct on (production_id) * from matches
      order by production_id, score desc, credit_position
    )
    select ${matchJson} from (
      select production_id, credit_position from best_matches
      join ${productions} on ${productions.id} = production_id
      join ${venues} on ${venues.id} = ${productions.venueId}
      order by score desc, ${isCurrent} desc, ${productions.openingDate} desc, production_id
      limit ${MAX_PRODUCTION_COUNT}
    ) ranked
  )`;
}

function selectVenueMatches({
  buildCondition,
  buildScore,
}: SearchMatcher): SQL<VenueSummary[]> {
  return sql`array(
    select ${venueSummaryJson} from ${venues}
    where ${buildCondition(venues.foldedName)}
    order by ${buildScore(venues.foldedName)} desc, length(${venues.foldedName}), ${venues.id}
    limit ${MAX_VENUE_COUNT}
  )`;
}

export function defineSearchQuery(matcher: SearchMatcher) {
  const results = selectJsonObject({
    productions: selectProductionMatches(matcher),
    venues: selectVenueMatches(matcher),
  });
  return definePreparedQuery(db =>
    db
      .select({results})
      .from(sql`(select) as single_row`)
      .prepare(`search_catalogue_by_${matcher.name}`),
  );
}
