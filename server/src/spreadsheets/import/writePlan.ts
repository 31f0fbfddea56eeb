import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import {sql} from 'drizzle-orm';
import {venues, works} from '../../catalogue/tables';
import type {Database} from '../../database/connection';
import {getAction, type ImportPlan, type PlannedRecord} from './plan';
import {upsertRecords} from './upsertRecords';
import {writeProductions} from './writeProductions';

const BATCH_SIZE = 1000;

/** New records come first, so that stored rows stay locked for the least time. */
function listWrites<Planned extends PlannedRecord<unknown>>(
  records: Planned[],
): Planned[] {
  return [
    ...records.filter(record => getAction(record) === 'created'),
    ...records.filter(record => getAction(record) === 'changed'),
  ];
}

/**
 * Searches scan a GIN index's whole pending list until a vacuum merges it. Turning
 * the list off (`fastupdate`) instead makes the inserts several times slower.
 */
async function mergePendingIndexEntries(tx: Database): Promise<void> {
  await tx.execute(sql`select
    gin_clean_pending_list('venues_search'),
    gin_clean_pending_list('works_search'),
    gin_clean_pending_list('productions_search')`);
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
  await mergePendingIndexEntries(tx);
}
