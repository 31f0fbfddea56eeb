import {describe, expect, test} from 'vitest';
import {selectMembers} from '../arrays/bitSet';
import {createStartTimeFinder, indexListing, NO_FILTERS} from './listingFilter';

const BUENOS_AIRES = [{minutes: -180, until: null}];
const LONDON = [
  {minutes: 0, until: '2027-03-28T01:00:00Z'},
  {minutes: 60, until: null},
];

function buildCard(fields) {
  return {
    genres: ['drama'],
    openingDate: '2020-01-01',
    closingDate: null,
    averageRating: null,
    venue: {area: null},
    localStartTimes: [],
    ...fields,
  };
}

function buildFilter(
  filters,
  now = '2027-01-07T19:00Z',
  utcOffsets = BUENOS_AIRES,
) {
  const allFilters = {...NO_FILTERS, ...filters};
  const instant = Date.parse(now);
  return {
    matchesCard(card) {
      const {findMatches} = indexListing({items: [card], utcOffsets}, instant);
      return selectMembers([card], findMatches(allFilters)).length === 1;
    },
    findNextStartTime: createStartTimeFinder(allFilters, utcOffsets, instant),
  };
}

test('a production with no performances is listed when no day is selected', () => {
  expect(buildFilter({}).matchesCard(buildCard({}))).toBe(true);
});

test('an unrated production fails minimum 1', () => {
  expect(buildFilter({minRating: 1}).matchesCard(buildCard({}))).toBe(false);
});

test.each([
  [7.05, true],
  [7.1, true],
  [7.11, false],
])('an average of 7.1 passing minimum %d is %s', (minRating, expected) => {
  const card = buildCard({averageRating: 7.1});
  expect(buildFilter({minRating}).matchesCard(card)).toBe(expected);
});

test('a venue with no area fails an area filter', () => {
  expect(buildFilter({area: 'Abasto'}).matchesCard(buildCard({}))).toBe(false);
});

test.each([
  ['today', '2027-01-07T15:59', false],
  ['today', '2027-01-07T20:00', true],
  ['today', '2027-01-08T04:59', true],
  ['today', '2027-01-08T05:00', false],
  ['tomorrow', '2027-01-08T00:30', false],
  ['tomorrow', '2027-01-08T20:00', true],
  ['tomorrow', '2027-01-09T00:30', true],
  ['tomorrow', '2027-01-09T20:00', false],
])('on Thursday at 16:00, %s matching %s is %s', (day, startTime, expected) => {
  const card = buildCard({localStartTimes: [startTime]});
  expect(buildFilter({days: [day]}).matchesCard(card)).toBe(expected);
});

test('a Saturday-night 00:30 performance is on Sunday', () => {
  const card = buildCard({localStartTimes: ['2027-01-10T00:30']});
  expect(buildFilter({weekdays: [7]}).matchesCard(card)).toBe(true);
  expect(buildFilter({weekdays: [6]}).matchesCard(card)).toBe(false);
});

test('Today combines with a weekday by OR', () => {
  const card = buildCard({localStartTimes: ['2027-01-10T20:00']});
  expect(buildFilter({days: ['today'], weekdays: [7]}).matchesCard(card)).toBe(
    true,
  );
});

test('the next start time is the first on a selected day', () => {
  const card = buildCard({
    localStartTimes: ['2027-01-08T20:00', '2027-01-09T21:00'],
  });
  expect(buildFilter({weekdays: [6]}).findNextStartTime(card)).toBe(
    '2027-01-09T21:00',
  );
});

describe('days after the cards were fetched', () => {
  test('a production drops out when its closing date ends in the market', () => {
    const card = buildCard({closingDate: '2027-01-10'});
    expect(buildFilter({}, '2027-01-11T02:59Z').matchesCard(card)).toBe(true);
    expect(buildFilter({}, '2027-01-11T03:00Z').matchesCard(card)).toBe(false);
  });

  test('a past performance no longer matches its weekday', () => {
    const card = buildCard({localStartTimes: ['2027-01-10T20:00']});
    expect(
      buildFilter({weekdays: [7]}, '2027-01-12T12:00Z').matchesCard(card),
    ).toBe(false);
  });

  test('a performance is past at its start time after a clock change', () => {
    const card = buildCard({localStartTimes: ['2027-04-03T19:30']});
    const findStartTime = now =>
      buildFilter({}, now, LONDON).findNextStartTime(card);
    expect(findStartTime('2027-04-03T18:30Z')).toBe('2027-04-03T19:30');
    expect(findStartTime('2027-04-03T18:31Z')).toBeNull();
  });
});
