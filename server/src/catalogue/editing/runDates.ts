import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {and, eq, gte, isNull, or, sql} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {syncPerformances} from '../syncPerformances';
import {performances, productions, schedules, venues} from '../tables';

const timezone = sql`${JSON.stringify(MARKET_TIMEZONES)}::jsonb ->> ${venues.market}::text`;

// These two are for a query that joins `performances`, `productions` and `venues`.
export const performanceDate = sql<string>`(${performances.startsAt} at time zone (${timezone}))::date`;

export const isPerformanceInRun = sql`(${performanceDate}
  between ${productions.openingDate} and coalesce(${productions.closingDate}, 'infinity'))`;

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

/** A weekly repeat that started with the run still does after the opening date changes. */
export async function moveScheduleStarts(
  tx: Database,
  productionId: string,
  {oldDate, newDate}: {oldDate: string; newDate: string},
): Promise<void> {
  if (oldDate === newDate) {
    return;
  }
  await tx
    .update(schedules)
    .set({startsOn: newDate, revision: sql`${schedules.revision} + 1`})
    .where(
      and(
        eq(schedules.productionId, productionId),
        eq(schedules.startsOn, oldDate),
        or(isNull(schedules.endsOn), gte(schedules.endsOn, newDate)),
      ),
    );
}
