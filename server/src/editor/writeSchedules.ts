import {overlapsRun} from '@bambalina/core/catalogue/runDates';
import type {ScheduleEdit, ScheduleFields} from '@bambalina/core/editor/fields';
import type {DryRunQuery, Removals} from '@bambalina/core/editor/queries';
import type {ScheduleRecord} from '@bambalina/core/editor/records';
import {addDaysToDate} from '@bambalina/core/time/localDate';
import {eq} from 'drizzle-orm';
import {syncKeepingCancelledDates} from '../catalogue/editing/cancelledDates';
import {syncPerformances} from '../catalogue/syncPerformances';
import {schedules} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {editorErrors} from './errors';
import {lockProduction, type LockedProduction} from './lockProduction';
import {getSchedule} from './readSchedules';
import {getNextRevision} from './recordChecks';
import {trackRemovals} from './trackRemovals';

type ScheduleRow = typeof schedules.$inferInsert;

function assertValidDates(
  {startsOn, endsOn = null}: ScheduleRow,
  production: LockedProduction,
): void {
  if (endsOn !== null && endsOn < startsOn) {
    throw editorErrors.endsBeforeStart();
  }
  if (!overlapsRun(production, startsOn, endsOn)) {
    throw editorErrors.outsideRun();
  }
}

async function insertRow(tx: Database, row: ScheduleRow) {
  return getOnlyRow(await tx.insert(schedules).values(row).returning());
}

async function updateRow(
  tx: Database,
  scheduleId: string,
  columns: Partial<ScheduleRow>,
) {
  return getOnlyRow(
    await tx
      .update(schedules)
      .set(columns)
      .where(eq(schedules.id, scheduleId))
      .returning(),
  );
}

async function lockSchedule(tx: Database, scheduleId: string) {
  const {productionId} = await getSchedule(tx, scheduleId);
  const production = await lockProduction(tx, productionId);
  // Another edit may have committed during the wait for the lock.
  return {production, schedule: await getSchedule(tx, scheduleId)};
}

export function createSchedule(
  {db, clock}: ServerContext,
  fields: ScheduleFields & {productionId: string},
): Promise<ScheduleRecord> {
  return runTransaction(db, async tx => {
    const production = await lockProduction(tx, fields.productionId);
    const row = {startsOn: production.openingDate, ...fields};
    assertValidDates(row, production);
    const schedule = await insertRow(tx, row);
    await syncKeepingCancelledDates(tx, [production.id], clock.now());
    return schedule;
  });
}

export function updateSchedule(
  {db, clock}: ServerContext,
  scheduleId: string,
  {effectiveFrom, revision: readRevision, ...fields}: ScheduleEdit,
  options: DryRunQuery,
): Promise<ScheduleRecord & Removals> {
  return runTransaction(db, async tx => {
    const {production, schedule} = await lockSchedule(tx, scheduleId);
    const revision = getNextRevision(schedule, readRevision);
    const {id, ...row} = {...schedule, ...fields, revision};
    const isSplit = effectiveFrom !== undefined && effectiveFrom > row.startsOn;
    const editedRow = isSplit ? {...row, startsOn: effectiveFrom} : row;
    assertValidDates(editedRow, production);

    return trackRemovals(tx, production, options, async () => {
      if (isSplit) {
        const endsOn = addDaysToDate(effectiveFrom, -1);
        await updateRow(tx, id, {...row, slots: schedule.slots, endsOn});
      }
      const storedRow = await (isSplit
        ? insertRow(tx, editedRow)
        : updateRow(tx, id, editedRow));
      await syncKeepingCancelledDates(tx, [production.id], clock.now());
      return storedRow;
    });
  });
}

export function deleteSchedule(
  {db, clock}: ServerContext,
  scheduleId: string,
  options: DryRunQuery,
): Promise<Removals> {
  return runTransaction(db, async tx => {
    const {production} = await lockSchedule(tx, scheduleId);
    return trackRemovals(tx, production, options, async () => {
      await tx.delete(schedules).where(eq(schedules.id, scheduleId));
      await syncPerformances(tx, [production.id], clock.now());
      return {};
    });
  });
}
