import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {foldText} from '@bambalina/core/text/foldText';
import {inArray} from 'drizzle-orm';
import {getMarketDates} from '../../catalogue/marketDates';
import {productions, schedules, venues, works} from '../../catalogue/tables';
import type {Database} from '../../database/connection';
import {splitIntoBatches} from '../../database/rows';
import {applyRunDates} from '../../editor/applyRunDates';
import {replaceCredits} from '../../editor/replaceCredits';
import type {ColumnKey} from '../catalogueFile/columns';
import {
  getAction,
  type ImportPlan,
  type PlannedProduction,
  type PlannedRecord,
} from './plan';
import {upsertRecords} from './upsertRecords';

const BATCH_SIZE = 1000;
const PERFORMANCE_COLUMNS: ColumnKey[] = [
  'venue',
  'openingDate',
  'closingDate',
  'schedule',
];

/** New records come first, so that stored rows stay locked for the least time. */
function listWrites<Planned extends PlannedRecord<unknown>>(
  records: Planned[],
): Planned[] {
  return [
    ...records.filter(record => getAction(record) === 'created'),
    ...records.filter(record => getAction(record) === 'changed'),
  ];
}

function selectChanged(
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
  const replacements = selectChanged(batch, 'schedule');
  const productionIds = replacements.map(({productionId}) => productionId);
  await tx
    .delete(schedules)
    .where(inArray(schedules.productionId, productionIds));
  const rows = replacements.flatMap(({productionId, schedule, openingDate}) =>
    schedule.map(period => ({
      ...period,
      productionId,
      startsOn: period.startsOn ?? openingDate,
    })),
  );
  for (const rowBatch of splitIntoBatches(rows, BATCH_SIZE)) {
    await tx.insert(schedules).values(rowBatch);
  }
}

async function writeProductions(
  tx: Database,
  batch: PlannedProduction[],
  now: number,
): Promise<void> {
  const marketDates = getMarketDates(now);
  const getStatus = ({values, venue}: PlannedProduction) =>
    getProductionStatus(values, marketDates[venue.market]);
  const affectsPerformances = (production: PlannedProduction) =>
    production.stored
      ? production.changedColumns.some(key => PERFORMANCE_COLUMNS.includes(key))
      : production.values.schedule.length > 0 &&
        getStatus(production) !== 'closed';

  const records = batch.map(production => {
    const {credits, schedule, ...values} = production.values;
    return {
      ...values,
      foldedTitle: foldText(values.title),
      status: getStatus(production),
    };
  });
  await upsertRecords(tx, productions, records);
  await replaceCredits(tx, selectChanged(batch, 'credits'));
  await replaceSchedules(tx, batch);
  const affectedIds = batch
    .filter(affectsPerformances)
    .map(({values}) => values.id);
  await applyRunDates(tx, affectedIds, now);
}

/** Writes only the records that are new or differ. */
export async function writePlan(
  tx: Database,
  plan: ImportPlan,
  now: number,
  onProgress?: (message: string) => void,
): Promise<void> {
  const venueRecords = listWrites(plan.venues).map(({values}) => values);
  for (const batch of splitIntoBatches(venueRecords, BATCH_SIZE)) {
    await upsertRecords(tx, venues, batch);
  }
  const workRecords = listWrites(plan.works).map(({values}) => values);
  for (const batch of splitIntoBatches(workRecords, BATCH_SIZE)) {
    await upsertRecords(tx, works, batch);
  }

  const productionWrites = listWrites(plan.productions);
  let writtenCount = 0;
  for (const batch of splitIntoBatches(productionWrites, BATCH_SIZE)) {
    await writeProductions(tx, batch, now);
    writtenCount += batch.length;
    onProgress?.(
      `Writing productions: ${writtenCount} of ${productionWrites.length}`,
    );
  }
}
