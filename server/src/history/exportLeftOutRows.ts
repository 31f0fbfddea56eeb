import {HISTORY_FIELDS} from '@bambalina/core/history/options';
import type {Language} from '@bambalina/core/text/language';
import type {PooledDatabase} from '../database/connection';
import {writeCsv, type CsvValue} from '../spreadsheets/table/writeCsv';
import {getExportHeaders} from './file/columns';
import type {HistoryFile} from './file/readHistoryFile';
import {matchHistory, planHistory} from './planHistory';

/**
 * A few rows may not show their scale or date order, so mapped columns get the
 * export's headers and valid dates become ISO. Every other cell is kept as it is.
 */
export async function exportLeftOutRows(
  db: PooledDatabase,
  userId: string,
  file: HistoryFile,
  language: Language,
): Promise<string> {
  const {table, mapping, scale} = file;
  const {matches} = await planHistory(db, userId, await matchHistory(db, file));
  const headers = getExportHeaders(language, scale);
  const fields = HISTORY_FIELDS.filter(field => mapping[field] !== undefined);
  const unmappedColumns = table.columns.filter(
    ({index}) => !Object.values(mapping).includes(index),
  );

  function* generateRows(): Generator<CsvValue[]> {
    yield [
      ...fields.map(field => headers[field]),
      ...unmappedColumns.map(({header}) => header),
    ];
    for (const {row} of matches.filter(({productionId}) => !productionId)) {
      const cells = {...row.cells, date: row.period ?? row.cells.date};
      yield [
        ...fields.map(field => cells[field]),
        ...unmappedColumns.map(({index}) => row.source.cells[index]),
        ...row.source.cells.slice(table.headerRow.cells.length),
      ];
    }
  }

  return writeCsv(generateRows());
}
