import type {DryRunQuery, Removals} from '@bambalina/core/editor/queries';
import {and, eq, not, sql} from 'drizzle-orm';
import {performances} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {formatZonedTime} from '../time/zonedTime';
import type {LockedProduction} from './lockProduction';

function listActivePerformances(tx: Database, productionId: string) {
  return tx
    .select({id: performances.id, startsAt: performances.startsAt})
    .from(performances)
    .where(
      and(
        eq(performances.productionId, productionId),
        not(performances.cancelled),
      ),
    )
    .orderBy(performances.startsAt);
}

/**
 * Runs `write` and adds the performances that it removed to its result. A dry run
 * is the same write, rolled back, so a preview cannot disagree with the save.
 */
export async function trackRemovals<Result>(
  tx: Database,
  production: LockedProduction,
  {dryRun}: DryRunQuery,
  write: () => Promise<Result>,
): Promise<Result & Removals> {
  const oldRows = await listActivePerformances(tx, production.id);
  await tx.execute(sql`savepoint before_write`);
  const result = await write();
  const newRows = await listActivePerformances(tx, production.id);
  if (dryRun) {
    await tx.execute(sql`rollback to savepoint before_write`);
  }
  const keptIds = new Set(newRows.map(({id}) => id));
  return {
    ...result,
    removedStartTimes: oldRows
      .filter(({id}) => !keptIds.has(id))
      .map(({startsAt}) =>
        formatZonedTime(startsAt.getTime(), production.timezone),
      ),
  };
}
