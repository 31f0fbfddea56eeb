import {expect, test} from 'vitest';
import {listMonthWeeks, shiftMonth} from './month';

test('shifting a month crosses the end of the year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('February 2027 fills exactly four weeks', () => {
  expect(listMonthWeeks('2027-02').flat()).toHaveLength(28);
});

test('a month that starts on a Sunday has six blank days before it', () => {
  expect(listMonthWeeks('2027-08')[0]).toEqual([
    ...Array(6).fill(null),
    '2027-08-01',
  ]);
});
