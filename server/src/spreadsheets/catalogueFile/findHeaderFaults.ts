import type {Table} from '../table/readTable';
import {REQUIRED_COLUMNS, type ColumnKey} from './columns';
import {faultMessages, type Fault} from './faults';

export function findHeaderFaults({
  headerRow,
  columns,
}: Table<ColumnKey>): Fault[] {
  const keys = columns.map(({key}) => key);
  const faults = [
    ...REQUIRED_COLUMNS.filter(key => !keys.includes(key)).map(column => ({
      column,
      message: faultMessages.missingColumn,
    })),
    ...columns
      .filter(({key}, position) => key && keys.indexOf(key) < position)
      .map(({index}) => ({
        column: index,
        message: faultMessages.repeatedColumn,
      })),
  ];
  return faults.map(fault => ({rowNumber: headerRow.rowNumber, ...fault}));
}
