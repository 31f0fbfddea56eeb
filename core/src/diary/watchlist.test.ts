import {expect, test} from 'vitest';
import {isLastChance, sortWatchlist} from './watchlist';

test.each([
  ['running', '2027-01-07', true],
  ['running', '2027-01-21', true],
  ['running', '2027-01-22', false],
  ['running', null, false],
  ['closed', '2027-01-06', false],
])(
  'on 7 January, a %s show that closes on %s is a last chance: %s',
  (status, closingDate, expected) => {
    expect(isLastChance({status, closingDate}, '2027-01-07')).toBe(expected);
  },
);

test('the watchlist has the latest added first and closed shows last', () => {
  const items = [
    {production: {status: 'running'}, addedAt: 1},
    {production: {status: 'closed'}, addedAt: 3},
    {production: {status: 'upcoming'}, addedAt: 2},
  ];
  expect(sortWatchlist(items).map(({addedAt}) => addedAt)).toEqual([2, 1, 3]);
});
