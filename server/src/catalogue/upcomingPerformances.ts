import {sql, type SQL} from 'drizzle-orm';
import {selectEpochMs} from '../database/json';
import {performances, productions} from './tables';

const now = sql`${sql.placeholder('now')}::timestamptz`;
const startsAtMs = selectEpochMs(performances.startsAt);
const isUpcoming = sql`${performances.productionId} = ${productions.id}
  and ${performances.startsAt} >= ${now}
  and not ${performances.cancelled}`;

/**
 * Selects a production's start instants in the next 28 days, or else the first
 * one after them. The query needs the placeholder `now`.
 */
export const upcomingStartsJson: SQL<number[]> = sql`coalesce(
  (
    select json_agg(${startsAtMs} order by ${performances.startsAt})
    from ${performances}
    where ${isUpcoming} and ${performances.startsAt} <= ${now} + 28 * interval '24 hours'
  ),
  (
    select json_build_array(${startsAtMs}) from ${performances}
    where ${isUpcoming} order by ${performances.startsAt} limit 1
  ),
  '[]'
)`;
