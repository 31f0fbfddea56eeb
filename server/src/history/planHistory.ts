import {EMPTY_RECORD, type DiaryRecord} from '@bambalina/core/diary/mergeWrite';
import {isNewRow} from '@bambalina/core/history/preview';
import type {Database, PooledDatabase} from '../database/connection';
import {loadRecords} from '../diary/loadRecord';
import {importErrors} from '../spreadsheets/errors';
import {iterateInSlices} from '../spreadsheets/table/iterateInSlices';
import {compareWithEntry} from './compareWithEntry';
import {historyErrors} from './errors';
import {parseRow, type HistoryRow} from './file/parseRow';
import type {HistoryFile} from './file/readHistoryFile';
import {loadCandidates} from './loadCandidates';
import {applyChoice, matchRow, type RowMatch} from './matchRow';

/** The rows that become visits to one production. */
export interface Addition {
  productionId: string;
  record: DiaryRecord;
  /** Latest first. */
  rows: HistoryRow[];
}

interface HistoryPlan {
  /** Every row, in the file's order. */
  matches: RowMatch[];
  /** In production id order, which is the lock order. */
  additions: Addition[];
}

/** Matches each row against the catalogue, without reading the user's diary. */
export async function matchHistory(
  db: PooledDatabase,
  file: HistoryFile,
): Promise<RowMatch[]> {
  if (file.mapping.title === undefined) {
    throw historyErrors.missingTitleColumn();
  }
  if (file.ambiguousDate) {
    throw importErrors.ambiguousDates(file.ambiguousDate);
  }
  const rows: HistoryRow[] = [];
  for await (const tableRow of iterateInSlices(file.table.rows)) {
    rows.push(parseRow(file, tableRow));
  }
  const getCandidates = await loadCandidates(db, rows);
  const matches: RowMatch[] = [];
  for await (const row of iterateInSlices(rows)) {
    const match = matchRow(row, getCandidates(row));
    matches.push(applyChoice(match, file.choices[row.source.rowNumber]));
  }
  return matches;
}

function groupByProduction(matches: RowMatch[]): Map<string, RowMatch[]> {
  const groups = new Map<string, RowMatch[]>();
  for (const match of matches) {
    if (match.productionId) {
      const group = groups.get(match.productionId) ?? [];
      group.push(match);
      groups.set(match.productionId, group);
    }
  }
  return groups;
}

/** Decides which of the matched rows the user's diary lacks. */
export async function planHistory(
  db: Database,
  userId: string,
  catalogueMatches: RowMatch[],
): Promise<HistoryPlan> {
  const groups = groupByProduction(catalogueMatches);
  const productionIds = [...groups.keys()].sort();
  const records = await loadRecords(db, userId, productionIds);
  const matches = catalogueMatches.filter(({productionId}) => !productionId);
  const additions: Addition[] = [];
  for await (const productionId of iterateInSlices(productionIds)) {
    const record = records.get(productionId) ?? EMPTY_RECORD;
    const group = compareWithEntry(
      productionId,
      groups.get(productionId) ?? [],
      record.state.entry,
    );
    matches.push(...group);
    const rows = group.filter(isNewRow).map(({row}) => row);
    if (rows.length > 0) {
      additions.push({productionId, record, rows});
    }
  }
  matches.sort(
    (left, right) => left.row.source.rowNumber - right.row.source.rowNumber,
  );
  return {matches, additions};
}
