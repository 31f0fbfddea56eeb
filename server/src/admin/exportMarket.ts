import type {Market} from '@bambalina/core/catalogue/markets';
import {writeFile} from 'node:fs/promises';
import type {Database} from '../database/connection';
import {exportCatalogue} from '../spreadsheets/exportCatalogue';
import {resolveArgumentPath} from './resolveArgumentPath';

/** Writes to standard output when `outputPath` is undefined. */
export async function exportMarket(
  db: Database,
  market: Market,
  outputPath: string | undefined,
): Promise<void> {
  const csv = await exportCatalogue(db, market);
  if (outputPath === undefined) {
    process.stdout.write(csv);
    return;
  }
  await writeFile(resolveArgumentPath(outputPath), csv);
  console.log(`Exported ${market} to ${outputPath}.`);
}
