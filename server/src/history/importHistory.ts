import {mergeImport} from '@bambalina/core/history/mergeImport';
import {isNewRow} from '@bambalina/core/history/preview';
import type {HistoryImportResult} from '@bambalina/core/history/routes';
import {lockUsers} from '../accounts/lockUsers';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {iterateInSlices} from '../spreadsheets/table/iterateInSlices';
import {buildEntry} from './buildEntry';
import type {HistoryFile} from './file/readHistoryFile';
import {matchHistory, planHistory} from './planHistory';
import {storeRecords, type KeyedRecord} from './storeRecords';

export async function importHistory(
  {db, clock}: ServerContext,
  userId: string,
  file: HistoryFile,
): Promise<HistoryImportResult> {
  const catalogueMatches = await matchHistory(db, file);
  const {matches, additions} = await runTransaction(db, async tx => {
    await lockUsers(tx, userId);
    const time = {changedAt: clock.now(), localDate: file.today};
    const plan = await planHistory(tx, userId, catalogueMatches);
    const records: KeyedRecord[] = [];
    for await (const addition of iterateInSlices(plan.additions)) {
      records.push({
        productionId: addition.productionId,
        ...mergeImport(addition.record, buildEntry(addition), time),
      });
    }
    await storeRecords(tx, userId, records, new Date(time.changedAt));
    return plan;
  });
  return {
    newEntryCount: additions.filter(({record}) => !record.state.entry).length,
    newVisitCount: matches.filter(isNewRow).length,
    leftOutRowCount: matches.filter(({productionId}) => !productionId).length,
  };
}
