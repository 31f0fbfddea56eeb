import {sql} from 'drizzle-orm';
import {
  selectEpochMs,
  selectJsonObject,
  type SelectedValue,
} from '../database/json';
import {performances, productions} from './tables';

const performanceJson = selectJsonObject({
  id: performances.id,
  instant: selectEpochMs(performances.startsAt),
  isCancelled: performances.cancelled,
});

/** For a query that joins `productions` to another table and binds `start` and `end`. */
export const performancesInRangeJson = sql<
  SelectedValue<typeof performanceJson>[]
>`to_json(array(
  select ${performanceJson} from ${performances}
  where ${performances.productionId} = ${productions.id}
    and ${performances.startsAt} between ${sql.placeholder('start')} and ${sql.placeholder('end')}
  order by ${performances.startsAt}
))`;
