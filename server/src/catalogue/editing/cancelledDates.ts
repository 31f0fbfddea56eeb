import {and, eq, gte, inArray, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {syncPerformances} from '../syncPerformances';
import {performances, productions, venues} from '../tables';
import {performanceDate} from './runDates';

/** Lists the future dates on which every performance of a production is cancelled. */
function listCancelledDates(
  tx: Database,
  productionIds: string[],
  now: number,
) {
  const dates = tx
    .select({
      productionId: performances.productionId,
      cancelled: performances.cancelled,
      date: performanceDate.as('date'),
    })
    .from(performances)
    .innerJoin(productions, eq(productions.id, performances.productionId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(
      and(
        inArray(performances.productionId, productionIds),
        gte(performances.startsAt, new Date(now)),
      ),
    )
    .as('dates');
  return tx
    .select({id: dates.productionId, date: dates.date})
    .from(dates)
    .groupBy(dates.productionId, dates.date)
    .having(sql`bool_and(${dates.cancelled})`);
}

/**
 * Calls `syncPerformances` for new or edited repeats. A date on which every performance
 * was cancelled stays cancelled, even though its curtain time has changed.
 */
export async function syncKeepingCancelledDates(
  tx: Database,
  productionIds: string[],
  now: number,
): Promise<void> {
  const cancelledDates = await listCancelledDates(tx, productionIds, now);
  await syncPerformances(tx, productionIds, now);
  if (cancelledDates.length === 0) {
    return;
  }
  await tx.execute(sql`
    update ${performances} set cancelled = true
    from json_to_recordset(${JSON.stringify(cancelledDates)}) as dates(id uuid, date date)
    join ${productions} on ${productions.id} = dates.id
    join ${venues} on ${venues.id} = ${productions.venueId}
    where ${performances.productionId} = dates.id
      and ${performances.startsAt} >= ${new Date(now)}
      and ${performanceDate} = dates.date`);
}
