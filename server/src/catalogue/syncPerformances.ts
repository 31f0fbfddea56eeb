import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import {eq, inArray, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {expandSchedule} from './expandSchedule';
import {productions, schedules, venues} from './tables';

/** Small enough that expanding one batch does not stall other requests. */
export const SYNC_BATCH_SIZE = 20;

/**
 * Makes the future repeating performances of `productionIds` match their weekly
 * repeats and run dates. Single, past and cancelled performances are untouched.
 * Call it in the transaction that changes a schedule, a run date or a market.
 */
export async function syncPerformances(
  tx: Database,
  productionIds: string[],
  now: number,
): Promise<void> {
  for (const batch of splitIntoBatches(
    productionIds.toSorted(),
    SYNC_BATCH_SIZE,
  )) {
    await syncBatch(tx, batch, now);
  }
}

async function syncBatch(
  tx: Database,
  productionIds: string[],
  now: number,
): Promise<void> {
  const isInBatch = inArray(productions.id, productionIds);
  await tx
    .select({id: productions.id})
    .from(productions)
    .where(isInBatch)
    .orderBy(productions.id)
    .for('no key update');
  const scheduleRows = await tx
    .select({
      productionId: productions.id,
      openingDate: productions.openingDate,
      closingDate: productions.closingDate,
      market: venues.market,
      slots: schedules.slots,
      startsOn: schedules.startsOn,
      endsOn: schedules.endsOn,
    })
    .from(schedules)
    .innerJoin(productions, eq(productions.id, schedules.productionId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(isInBatch);
  const expectedRows = scheduleRows.flatMap(schedule =>
    expandSchedule(schedule, now).map(instant => ({
      production_id: schedule.productionId,
      starts_at: new Date(instant),
    })),
  );

  await tx.execute(sql`
    with expected as (
      select * from json_to_recordset(${JSON.stringify(expectedRows)})
        as expected(production_id uuid, starts_at timestamptz)
    ), deleted as (
      delete from performances
      where production_id in ${productionIds}
        and starts_at >= ${new Date(now)}
        and repeating and not cancelled
        and (production_id, starts_at) not in (select * from expected)
    )
    insert into performances (production_id, starts_at, repeating)
    select production_id, starts_at, true from expected
    on conflict do nothing`);
}
