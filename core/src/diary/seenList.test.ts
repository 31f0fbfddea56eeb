import {expect, test} from 'vitest';
import {
  EMPTY_SEEN_FILTER,
  filterSeenEntries,
  groupVisitsByMonth,
  listSeenVisits,
  listSeenYears,
} from './seenList';

function createEntry(market, ...dates) {
  return {
    production: {venue: {market}},
    visits: dates.map(seenOn => ({id: String(seenOn), seenOn})),
  };
}

const westEndEntry = createEntry('WE', '2027-01-02', '2025-06-01');
const broadwayEntry = createEntry('BWY', '2026-12-20', null);
const entries = [broadwayEntry, westEndEntry];

function listDates({year = null, market = null}) {
  return listSeenVisits(entries, {year, market}).map(({visit}) => visit.seenOn);
}

test('each visit is listed, latest first and undated last', () => {
  expect(listDates({})).toEqual([
    '2027-01-02',
    '2026-12-20',
    '2025-06-01',
    null,
  ]);
});

test('a year keeps only the visits in that year', () => {
  expect(listDates({year: '2025'})).toEqual(['2025-06-01']);
});

test('a market keeps only its productions', () => {
  expect(listDates({market: 'BWY'})).toEqual(['2026-12-20', null]);
});

test('an entry matches the year of an earlier visit', () => {
  expect(filterSeenEntries(entries, {year: '2025', market: null})).toEqual([
    westEndEntry,
  ]);
});

test('the years with a visit are listed latest first', () => {
  expect(listSeenYears(entries)).toEqual(['2027', '2026', '2025']);
});

test('each month gets one heading with its visit count', () => {
  const entry = createEntry(
    'WE',
    '2026-12-20',
    '2026-12-01',
    '2025-12-05',
    null,
  );
  const items = groupVisitsByMonth(listSeenVisits([entry], EMPTY_SEEN_FILTER));
  expect(items.map(item => item.visit?.id ?? item)).toEqual([
    {month: '2026-12', visitCount: 2},
    '2026-12-20',
    '2026-12-01',
    {month: '2025-12', visitCount: 1},
    '2025-12-05',
    {month: null, visitCount: 1},
    'null',
  ]);
});
