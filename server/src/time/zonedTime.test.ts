import {expect, test} from 'vitest';
import {formatZonedTime, resolveLocalTime} from './zonedTime';

const LONDON = 'Europe/London';

test('an instant is formatted with the local date, time and offset', () => {
  expect(
    formatZonedTime(
      Date.parse('2027-02-01T01:00Z'),
      'America/Argentina/Buenos_Aires',
    ),
  ).toBe('2027-01-31T22:00:00-03:00');
});

test.each([
  ['2027-03-27', '2027-03-27T19:30Z'],
  ['2027-04-03', '2027-04-03T18:30Z'],
])('19:30 in London on %s is %s', (localDate, expected) => {
  expect(resolveLocalTime(localDate, '19:30', LONDON)).toBe(
    Date.parse(expected),
  );
});

test('a time that the clock change skips has no instant', () => {
  expect(resolveLocalTime('2027-03-28', '01:30', LONDON)).toBeNull();
});

test.each([
  [LONDON, '2027-10-31', '2027-10-31T00:30Z'],
  ['America/New_York', '2027-11-07', '2027-11-07T05:30Z'],
])(
  'a time that occurs twice in %s is the first',
  (timezone, localDate, expected) => {
    expect(resolveLocalTime(localDate, '01:30', timezone)).toBe(
      Date.parse(expected),
    );
  },
);
