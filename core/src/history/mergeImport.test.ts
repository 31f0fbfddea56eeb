import {expect, test} from 'vitest';
import type {DiaryChange} from '../diary/change';
import {EMPTY_RECORD, mergeWrite, type DiaryRecord} from '../diary/mergeWrite';
import {mergeImport} from './mergeImport';

const PRODUCTION_ID = 'production';
const IMPORT_TIME = {changedAt: 2000, localDate: '2027-01-07'};
const EARLIER_TIME = {changedAt: 1000, localDate: '2027-01-06'};
const FIELDS = {score: 9, reviewText: 'Great', hasSpoilers: true};
const FIRST_VISIT = {id: PRODUCTION_ID, seenOn: '2024-05-20', note: 'Row F'};
const SECOND_VISIT = {id: 'second', seenOn: null, note: null};

function mergeChanges(
  record: DiaryRecord,
  changes: DiaryChange[],
  time = IMPORT_TIME,
) {
  return changes.reduce(
    (merged, change) =>
      mergeWrite(merged, {productionId: PRODUCTION_ID, change, ...time}),
    record,
  );
}

test('a new entry equals the same writes made one at a time', () => {
  const record = mergeChanges(
    EMPTY_RECORD,
    [{kind: 'removeEntry'}, {kind: 'addToWatchlist'}],
    EARLIER_TIME,
  );
  expect(
    mergeImport(
      record,
      {...FIELDS, visits: [FIRST_VISIT, SECOND_VISIT]},
      IMPORT_TIME,
    ),
  ).toEqual(
    mergeChanges(record, [
      {kind: 'saveVisit', visitId: FIRST_VISIT.id, fields: FIRST_VISIT},
      {kind: 'saveVisit', visitId: SECOND_VISIT.id, fields: SECOND_VISIT},
      {kind: 'saveEntry', fields: FIELDS},
    ]),
  );
});

test('a stored entry takes the visits and nothing else', () => {
  const record = mergeChanges(
    EMPTY_RECORD,
    [{kind: 'saveEntry', fields: {score: 4}}],
    EARLIER_TIME,
  );
  expect(
    mergeImport(record, {...FIELDS, visits: [SECOND_VISIT]}, IMPORT_TIME),
  ).toEqual(
    mergeChanges(record, [
      {kind: 'saveVisit', visitId: SECOND_VISIT.id, fields: SECOND_VISIT},
    ]),
  );
});
