import type {DateOrder} from '@bambalina/core/spreadsheets/dateOrder';
import type {ImportReport} from '@bambalina/core/spreadsheets/importReport';
import type {Language} from '@bambalina/core/text/language';
import {sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {COLUMN_HEADERS} from './catalogueFile/columns';
import {findHeaderFaults} from './catalogueFile/findHeaderFaults';
import {listDateCells, parseRows} from './catalogueFile/parseRows';
import {buildReport} from './import/buildReport';
import {planImport} from './import/planImport';
import {writePlan} from './import/writePlan';
import {detectDateOrder} from './table/detectDateOrder';
import {readTable} from './table/readTable';

/** How far ahead a two-digit year can be before it means the previous century. */
const FUTURE_YEAR_COUNT = 5;

export interface ImportOptions {
  /** The language of the report's faults. */
  language: Language;
  dryRun?: boolean;
  /** Detected from the file's date cells when omitted. */
  dateOrder?: DateOrder;
  onProgress?: (message: string) => void;
}

/**
 * Imports a catalogue file, all or nothing. Faults and an ambiguous date order
 * are returned in the report. An unreadable file throws an HttpError.
 */
export async function importCatalogue(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  bytes: Uint8Array,
  {language, dryRun, dateOrder, onProgress}: ImportOptions,
): Promise<ImportReport> {
  const table = await readTable(bytes, COLUMN_HEADERS);
  const headerFaults = findHeaderFaults(table);
  if (headerFaults.length > 0) {
    return buildReport(table, {faults: headerFaults}, language);
  }

  onProgress?.(`Checking rows: ${table.rows.length}`);
  const latestYear = new Date(clock.now()).getUTCFullYear() + FUTURE_YEAR_COUNT;
  const order =
    dateOrder ?? (await detectDateOrder(listDateCells(table), latestYear));
  if (typeof order === 'object') {
    return buildReport(table, {ambiguousDate: order}, language);
  }
  const parsed = await parseRows(table, {order, latestYear});

  onProgress?.('Comparing with the stored catalogue');
  const outcome = await runTransaction(db, async tx => {
    // A concurrent import waits here, then plans against this one's result.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('catalogue_import'))`,
    );
    const {plan, faults: planFaults} = await planImport(tx, parsed.rows);
    const faults = [...parsed.faults, ...planFaults];
    if (faults.length > 0) {
      return {faults};
    }
    if (!dryRun) {
      await writePlan(tx, plan, clock.now(), onProgress);
    }
    return {plan};
  });
  return buildReport(table, outcome, language);
}
