import {expect, test} from 'vitest';
import {sortWatchlist, summarizeRun} from './watchlist';

// 22:00 on 7 January in Buenos Aires.
const NOW = Date.parse('2027-01-08T01:00Z');

const production = {
  work: {},
  status: 'running',
  openingDate: '2020-01-01',
  closingDate: null,
  utcOffsets: [{minutes: -180, until: null}],
  upcomingStartTimes: [
    '2027-01-07T20:30:00-03:00',
    '2027-01-09T20:30:00-03:00',
  ],
};

test.each([
  ['2027-01-06', 'closed', false],
  ['2027-01-07', 'running', true],
  ['2027-01-21', 'running', true],
  ['2027-01-22', 'running', false],
  [null, 'running', false],
])(
  'on 7 January at the venue, a show closing on %s is %s (last chance: %s)',
  (closingDate, status, isLastChance) => {
    expect(summarizeRun({...production, closingDate}, NOW)).toMatchObject({
      status,
      isLastChance,
    });
  },
);

test('the next performance skips stored start times that have passed', () => {
  expect(summarizeRun(production, NOW).nextStartTime).toBe(
    '2027-01-09T20:30:00-03:00',
  );
});

test('the watchlist has the latest added first and closed shows last', () => {
  const items = [
    {status: 'running', addedAt: 1},
    {status: 'closed', addedAt: 3},
    {status: 'upcoming', addedAt: 2},
  ];
  expect(sortWatchlist(items).map(({addedAt}) => addedAt)).toEqual([2, 1, 3]);
});
