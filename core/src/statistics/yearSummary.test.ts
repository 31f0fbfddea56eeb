import {expect, test} from 'vitest';
import type {Card} from '../catalogue/production';
import {
  countUndatedVisits,
  getDefaultYear,
  getKnownHours,
  listVisitYears,
  summarizeYear,
  type ProductionEntry,
} from './yearSummary';

interface RecordValues extends Partial<Card> {
  score?: number;
  /** Latest first. */
  dates?: (string | null)[];
}

function createRecord({
  score,
  dates = ['2026-05-01'],
  ...values
}: RecordValues = {}): ProductionEntry {
  return {
    production: {
      id: 'hamlet',
      title: 'Hamlet',
      versionLabel: '2026 revival',
      posterUrl: null,
      genres: ['drama'],
      status: 'running',
      openingDate: '2020-01-01',
      closingDate: null,
      runtimeMin: 120,
      averageRating: null,
      ratingCount: 0,
      venue: {id: 'globe', name: 'Globe', area: null, market: 'WE'},
      ...values,
    },
    entry: {
      score: score ?? null,
      visits: dates.map((seenOn, index) => ({
        id: `visit-${index}`,
        seenOn,
        note: null,
      })),
    },
  };
}

function summarize2026(...values: RecordValues[]) {
  return summarizeYear(values.map(createRecord), '2026');
}

test('years with a visit are listed once, latest first', () => {
  const records = [
    createRecord({dates: ['2026-03-01', '2019-12-31', null]}),
    createRecord({dates: ['2027-01-01', '2026-07-01']}),
  ];
  expect(listVisitYears(records)).toEqual(['2027', '2026', '2019']);
});

test('the default year in January is the one just ended', () => {
  expect(getDefaultYear(['2027', '2026'], '2027-01-31')).toBe('2026');
});

test('the default year from February is the latest one', () => {
  expect(getDefaultYear(['2027', '2026'], '2027-02-01')).toBe('2027');
});

test('a year without visits is never the default', () => {
  expect(getDefaultYear(['2027', '2019'], '2027-01-08')).toBe('2027');
});

test('undated visits are counted apart', () => {
  expect(
    countUndatedVisits([createRecord({dates: ['2026-03-01', null]})]),
  ).toBe(1);
});

test('a show that is only on the watchlist is in no year', () => {
  expect(listVisitYears([{...createRecord(), entry: null}])).toEqual([]);
});

test('a show seen twice is one show, two visits and twice the time', () => {
  expect(summarize2026({dates: ['2026-06-01', '2026-05-01']})).toMatchObject({
    productions: [{id: 'hamlet'}],
    visitCount: 2,
    knownRuntimeMin: 240,
  });
});

test('the months run from 1 January to 31 December', () => {
  const dates = [
    '2027-01-01',
    '2026-12-31',
    '2026-12-01',
    '2026-01-01',
    '2025-12-31',
  ];
  expect(summarize2026({dates}).monthlyVisitCounts).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2,
  ]);
});

test('an unknown running time is reported and adds no time', () => {
  expect(summarize2026({runtimeMin: 150}, {runtimeMin: null})).toMatchObject({
    knownRuntimeMin: 150,
    unknownRuntimeVisitCount: 1,
  });
});

test.each([
  [null, null],
  [45, 0.7],
  [150, 2.5],
  [659, 10],
])('a running time of %s minutes gives %s hours', (runtimeMin, expected) => {
  expect(getKnownHours(summarize2026({runtimeMin}))).toBe(expected);
});

test('a score counts once however many visits it covers', () => {
  expect(
    summarize2026(
      {score: 10, dates: ['2026-06-01', '2026-05-01']},
      {score: 7},
      {},
    ),
  ).toMatchObject({
    scoreCounts: [0, 0, 0, 0, 0, 0, 1, 0, 0, 1],
    averageScore: 8.5,
  });
});

test('genres are ordered by visits', () => {
  const {topGenres} = summarize2026(
    {genres: ['comedy', 'musical']},
    {genres: ['musical'], dates: ['2026-06-01', '2026-05-01']},
  );
  expect(topGenres).toEqual([
    {value: 'musical', visitCount: 3},
    {value: 'comedy', visitCount: 1},
  ]);
});

test('venues that share a name are counted apart', () => {
  const {topVenues} = summarize2026(
    {venue: {id: 'london', name: 'Lyceum', area: null, market: 'WE'}},
    {venue: {id: 'new-york', name: 'Lyceum', area: null, market: 'BWY'}},
  );
  expect(topVenues).toHaveLength(2);
});

test('the best of the year are ordered by score, then by the latest visit in that year', () => {
  const {topRated} = summarize2026(
    {id: 'february', score: 9, dates: ['2027-01-02', '2026-02-01']},
    {id: 'october', score: 9, dates: ['2026-10-01']},
    {id: 'best', score: 10},
    {id: 'unscored'},
  );
  expect(topRated.map(({production}) => production.id)).toEqual([
    'best',
    'october',
    'february',
  ]);
});
