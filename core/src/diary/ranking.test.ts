import {expect, test} from 'vitest';
import {rankEntries} from './ranking';

function listRankedIds(...rows) {
  const entries = rows.map(([id, score, seenOn]) => ({
    production: {id},
    score,
    seenOn,
  }));
  return rankEntries(entries).map(({production}) => production.id);
}

test('a higher score ranks first', () => {
  expect(
    listRankedIds(['a', 7, '2027-01-01'], ['b', 10, '2019-01-01']),
  ).toEqual(['b', 'a']);
});

test('equal scores rank by the most recent date seen, undated last', () => {
  expect(
    listRankedIds(
      ['a', 9, null],
      ['b', 9, '2026-11-08'],
      ['c', 9, '2027-01-02'],
    ),
  ).toEqual(['c', 'b', 'a']);
});

test('unscored entries are left out', () => {
  expect(listRankedIds(['a', null, '2027-01-01'], ['b', 1, null])).toEqual([
    'b',
  ]);
});
