import {expect, test} from 'vitest';
import {expandSchedule} from './expandSchedule';

function expandInLondon(now, fields) {
  const schedule = {
    market: 'WE',
    slots: [{weekday: 6, time: '19:30'}],
    openingDate: '2020-01-01',
    closingDate: null,
    startsOn: '2020-01-01',
    endsOn: null,
    ...fields,
  };
  return expandSchedule(schedule, Date.parse(now)).map(instant =>
    new Date(instant).toISOString().replace(':00.000', ''),
  );
}

test('a repeat keeps its local time across a clock change', () => {
  expect(expandInLondon('2027-03-25T12:00Z', {endsOn: '2027-04-03'})).toEqual([
    '2027-03-27T19:30Z',
    '2027-04-03T18:30Z',
  ]);
});

test('a repeat skips a time that does not exist', () => {
  const fields = {slots: [{weekday: 7, time: '01:30'}], endsOn: '2027-04-04'};
  expect(expandInLondon('2027-03-25T12:00Z', fields)).toEqual([
    '2027-04-04T00:30Z',
  ]);
});

test('a time that happens twice is the first', () => {
  const fields = {slots: [{weekday: 7, time: '01:30'}], endsOn: '2027-10-31'};
  expect(expandInLondon('2027-10-28T12:00Z', fields)).toEqual([
    '2027-10-31T00:30Z',
  ]);
});

test('a repeat stays within the run', () => {
  const run = {openingDate: '2027-01-16', closingDate: '2027-01-23'};
  expect(expandInLondon('2027-01-07T19:00Z', run)).toEqual([
    '2027-01-16T19:30Z',
    '2027-01-23T19:30Z',
  ]);
});

test('a performance that has started is left out', () => {
  expect(expandInLondon('2027-01-09T19:31Z', {})[0]).toBe('2027-01-16T19:30Z');
});

test('an open-ended repeat covers 26 weeks', () => {
  expect(expandInLondon('2027-01-07T19:00Z', {})).toHaveLength(26);
});
