import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {syncPerformances} from '../syncPerformances';
import {performances, productions, venues} from '../tables';

const timezone = sql`${JSON.stringify(MARKET_TIMEZONES)}::jsonb ->> ${venues.market}::text`;
const localDate = sql`(${performances.startsAt} at time zone (${timezone}))::date`;

/** For a query that joins `performances`, `productions` and `venues`. */
export const isPerformanceInRun = sql`(daterange(${productions.openingDate}, ${productions.closingDate}, '[]') @> ${localDate})`;

/**
 * Deletes the performances outside the stored run dates of `productionIds`, then
 * calls `syncPerformances`. Cancelled rows are kept, so that extending the run
 * again does not restore them.
 */
export async function applyRunDates(
  tx: Database,
  productionIds: string[],
  now: number,
): Promise<void> {
  await tx.execute(sql`
    delete from ${performances} using ${productions}, ${venues}
    where ${productions.id} = any(${sql.param(productionIds)}::uuid[])
      and ${performances.productionId} = ${productions.id}
      and ${venues.id} = ${productions.venueId}
      and not ${performances.cancelled}
      and not ${isPerformanceInRun}`);
  await syncPerformances(tx, productionIds, now);
}
