import {formatMarketTime} from '@bambalina/core/time/marketTime';
import {expect, test} from 'vitest';
import {listUtcOffsets} from './utcOffsets';

test.each([
  ['2027-01-07', 'America/New_York', '2027-03-14T06:59Z', '2027-03-14T01:59'],
  ['2027-01-07', 'America/New_York', '2027-03-14T07:00Z', '2027-03-14T03:00'],
  ['2027-01-07', 'America/New_York', '2027-11-07T06:00Z', '2027-11-07T01:00'],
  ['2027-01-07', 'Europe/London', '2027-03-28T01:00Z', '2027-03-28T02:00'],
  ['2027-10-31', 'Europe/London', '2027-10-30T23:30Z', '2027-10-31T00:30'],
  ['2027-11-01', 'Europe/London', '2027-11-01T12:00Z', '2027-11-01T12:00'],
])(
  'the offsets of %s in %s turn %s into %s',
  (today, timezone, instant, expected) => {
    const utcOffsets = listUtcOffsets(today, timezone);
    expect(formatMarketTime(Date.parse(instant), utcOffsets)).toBe(expected);
  },
);
