import {overlapsRun} from '@bambalina/core/catalogue/runDates';
import {
  hasUtcOffset,
  type PerformanceEdit,
} from '@bambalina/core/editor/fields';
import type {PerformanceRecord} from '@bambalina/core/editor/records';
import {getLocalDate, getLocalTime} from '@bambalina/core/time/startTime';
import {and, eq} from 'drizzle-orm';
import {expandSchedule} from '../catalogue/expandSchedule';
import {syncPerformances} from '../catalogue/syncPerformances';
import {performances, schedules} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database, PooledDatabase} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {runTransaction} from '../database/transaction';
import {getZonedDate, resolveLocalTime} from '../time/zonedTime';
import {editorErrors} from './errors';
import {lockProduction, type LockedProduction} from './lockProduction';
import {getPerformance} from './readPerformances';
import {requireRecord} from './recordChecks';

type PerformanceRow = typeof performances.$inferSelect;

function resolveStart(startsAt: string, production: LockedProduction): Date {
  const {timezone} = production;
  const instant = hasUtcOffset(startsAt)
    ? Date.parse(startsAt)
    : resolveLocalTime(
        getLocalDate(startsAt),
        getLocalTime(startsAt),
        timezone,
      );
  if (instant === null) {
    throw editorErrors.nonexistentTime();
  }
  const date = getZonedDate(instant, timezone);
  if (!overlapsRun(production, date, date)) {
    throw editorErrors.outsideRun();
  }
  return new Date(instant);
}

/** True when a weekly repeat would generate the row's start again once the row is gone. */
async function isStartScheduled(
  tx: Database,
  production: LockedProduction,
  row: PerformanceRow,
): Promise<boolean> {
  const instant = row.startsAt.getTime();
  const scheduleRows = await tx
    .select()
    .from(schedules)
    .where(eq(schedules.productionId, production.id));
  return scheduleRows.some(schedule =>
    expandSchedule({...production, ...schedule}, instant).includes(instant),
  );
}

async function lockPerformance(tx: Database, performanceId: string) {
  const {productionId} = await getPerformance(tx, performanceId);
  const production = await lockProduction(tx, productionId);
  const rows = await tx
    .select()
    .from(performances)
    .where(eq(performances.id, performanceId));
  return {production, row: requireRecord(rows)};
}

async function updateRow(tx: Database, row: PerformanceRow): Promise<void> {
  await tx
    .update(performances)
    .set(row)
    .where(eq(performances.id, row.id))
    .catch(
      mapConstraintErrors({
        performances_start_unique: editorErrors.duplicatePerformance,
      }),
    );
}

/** The row replaces a cancelled one at `startsAt`. A scheduled old start stays cancelled. */
async function moveRow(
  tx: Database,
  production: LockedProduction,
  row: PerformanceRow,
  startsAt: Date,
): Promise<PerformanceRow> {
  const {id, ...oldColumns} = row;
  await tx
    .delete(performances)
    .where(
      and(
        eq(performances.productionId, row.productionId),
        eq(performances.startsAt, startsAt),
        eq(performances.cancelled, true),
      ),
    );
  const movedRow = {...row, startsAt, repeating: false};
  await updateRow(tx, movedRow);
  if (await isStartScheduled(tx, production, row)) {
    await tx.insert(performances).values({...oldColumns, cancelled: true});
  }
  return movedRow;
}

export function createPerformance(
  db: PooledDatabase,
  {productionId, startsAt}: {productionId: string; startsAt: string},
): Promise<PerformanceRecord> {
  return runTransaction(db, async tx => {
    const production = await lockProduction(tx, productionId);
    const [row] = await tx
      .insert(performances)
      .values({productionId, startsAt: resolveStart(startsAt, production)})
      .onConflictDoUpdate({
        target: [performances.productionId, performances.startsAt],
        set: {cancelled: false, repeating: false},
        setWhere: eq(performances.cancelled, true),
      })
      .returning({id: performances.id});
    if (!row) {
      throw editorErrors.duplicatePerformance();
    }
    return getPerformance(tx, row.id);
  });
}

export function updatePerformance(
  {db, clock}: ServerContext,
  performanceId: string,
  edit: PerformanceEdit,
): Promise<PerformanceRecord> {
  return runTransaction(db, async tx => {
    const {production, row} = await lockPerformance(tx, performanceId);
    const startsAt = resolveStart(
      edit.startsAt ?? row.startsAt.toISOString(),
      production,
    );
    const isMoved = startsAt.getTime() !== row.startsAt.getTime();
    const editedRow = {
      ...(isMoved ? await moveRow(tx, production, row, startsAt) : row),
      cancelled: edit.cancelled ?? row.cancelled,
    };
    await updateRow(tx, editedRow);
    await syncPerformances(tx, [production.id], clock.now());
    // The sync deletes a restored row that no repeat generates any more.
    await tx
      .insert(performances)
      .values({...editedRow, repeating: false})
      .onConflictDoNothing();
    return getPerformance(tx, performanceId);
  });
}

/** A repeat would generate a deleted row again, so its performance is cancelled. */
export function deletePerformance(
  db: PooledDatabase,
  performanceId: string,
): Promise<void> {
  return runTransaction(db, async tx => {
    const {production, row} = await lockPerformance(tx, performanceId);
    if (await isStartScheduled(tx, production, row)) {
      await updateRow(tx, {...row, cancelled: true});
    } else {
      await tx.delete(performances).where(eq(performances.id, row.id));
    }
  });
}
