import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {foldText} from '@bambalina/core/text/foldText';
import {inArray} from 'drizzle-orm';
import {syncKeepingCancelledDates} from '../../catalogue/editing/cancelledDates';
import {rezonePerformances} from '../../catalogue/editing/marketChange';
import {replaceCredits} from '../../catalogue/editing/replaceCredits';
import {
  applyRunDates,
  moveScheduleStarts,
} from '../../catalogue/editing/runDates';
import {getMarketDates} from '../../catalogue/marketDates';
import {productions, schedules} from '../../catalogue/tables';
import {buildBulkInsert} from '../../database/bulkInsert';
import type {Database} from '../../database/connection';
import type {ColumnKey} from '../catalogueFile/columns';
import type {PlannedProduction} from './plan';
import {upsertRecords} from './upsertRecords';

const RUN_COLUMNS: ColumnKey[] = ['venue', 'openingDate', 'closingDate'];

function listReplacements(
  batch: PlannedProduction[],
  column: 'credits' | 'schedule',
) {
  return batch
    .filter(({stored, values, changedColumns}) =>
      stored ? changedColumns.includes(column) : values[column].length > 0,
    )
    .map(({values}) => ({...values, productionId: values.id}));
}

async function replaceSchedules(
  tx: Database,
  batch: PlannedProduction[],
): Promise<void> {
  const replacements = listReplacements(batch, 'schedule');
  if (replacements.length === 0) {
    return;
  }
  const productionIds = replacements.map(({productionId}) => productionId);
  const rows = replacements.flatMap(({productionId, schedule, openingDate}) =>
    schedule.map(period => ({
      ...period,
      productionId,
      startsOn: period.startsOn ?? openingDate,
    })),
  );
  await tx
    .delete(schedules)
    .where(inArray(schedules.productionId, productionIds));
  await tx.execute(buildBulkInsert(schedules, rows));
}

async function updatePerformances(
  tx: Database,
  batch: PlannedProduction[],
  now: number,
): Promise<void> {
  for (const {stored, values} of batch) {
    if (stored && stored.market !== values.market) {
      await rezonePerformances(tx, values.id, {
        oldMarket: stored.market,
        newMarket: values.market,
      });
    }
  }

  const rescheduledIds = batch
    .filter(({changedColumns}) => changedColumns.includes('schedule'))
    .map(({values}) => values.id);
  await syncKeepingCancelledDates(tx, rescheduledIds, now);

  const marketDates = getMarketDates(now);
  const productionIds = batch
    .filter(({stored, values, changedColumns}) =>
      stored
        ? changedColumns.some(key => RUN_COLUMNS.includes(key))
        : values.schedule.length > 0 &&
          getProductionStatus(values, marketDates[values.market]) !== 'closed',
    )
    .map(({values}) => values.id);
  await applyRunDates(tx, productionIds, now);
}

/** Writes new and changed productions, with their credits, schedules and performances. */
export async function writeProductions(
  tx: Database,
  batch: PlannedProduction[],
  now: number,
): Promise<void> {
  const marketDates = getMarketDates(now);
  const records = batch.map(
    ({values: {market, credits, schedule, ...columns}}) => ({
      ...columns,
      foldedTitle: foldText(columns.title),
      status: getProductionStatus(columns, marketDates[market]),
    }),
  );
  await upsertRecords(tx, productions, records);
  await replaceCredits(tx, listReplacements(batch, 'credits'));
  for (const {stored, values} of batch) {
    if (stored) {
      await moveScheduleStarts(tx, values.id, {
        oldDate: stored.openingDate,
        newDate: values.openingDate,
      });
    }
  }
  await replaceSchedules(tx, batch);
  await updatePerformances(tx, batch, now);
}
