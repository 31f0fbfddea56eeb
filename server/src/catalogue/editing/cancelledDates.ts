import {and, eq, gte, inArray} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import type {LockedProduction} from '../../editor/lockProduction';
import {getZonedDate} from '../../time/zonedTime';
import {syncPerformances} from '../syncPerformances';
import {performances} from '../tables';

async function listFuturePerformances(
  tx: Database,
  production: LockedProduction,
  now: number,
) {
  const rows = await tx
    .select()
    .from(performances)
    .where(
      and(
        eq(performances.productionId, production.id),
        gte(performances.startsAt, new Date(now)),
      ),
    );
  return rows.map(row => ({
    ...row,
    date: getZonedDate(row.startsAt.getTime(), production.timezone),
  }));
}

/**
 * Calls `syncPerformances` for an edited repeat. A date on which every performance
 * was cancelled stays cancelled, even though its curtain time has changed.
 */
export async function syncKeepingCancelledDates(
  tx: Database,
  production: LockedProduction,
  now: number,
): Promise<void> {
  const oldRows = await listFuturePerformances(tx, production, now);
  const activeDates = new Set(
    oldRows.filter(row => !row.cancelled).map(row => row.date),
  );
  const cancelledDates = new Set(
    oldRows.map(row => row.date).filter(date => !activeDates.has(date)),
  );

  await syncPerformances(tx, [production.id], now);

  const newRows = await listFuturePerformances(tx, production, now);
  const cancelledIds = newRows
    .filter(row => cancelledDates.has(row.date))
    .map(row => row.id);
  await tx
    .update(performances)
    .set({cancelled: true})
    .where(inArray(performances.id, cancelledIds));
}
