import {expect, test} from 'vitest';
import {parseDateCell} from './dateCell';

const DAY_FIRST = {order: 'day-first', latestYear: 2032};
const MONTH_FIRST = {order: 'month-first', latestYear: 2032};

test.each([
  '2027-03-02',
  '2027/3/2',
  '20270302',
  '2027-03-02T00:00:00.000Z',
  '2 Mar 2027',
  '02-Mar-27',
  'March 2nd, 2027',
  'Tuesday, 2 March 2027',
  '2 de marzo de 2027',
  'mar, 2 mar 2027',
  '46448',
])('%s is 2 March 2027 in either order', text => {
  expect(parseDateCell(text, DAY_FIRST)).toBe('2027-03-02');
  expect(parseDateCell(text, MONTH_FIRST)).toBe('2027-03-02');
});

test.each(['02/03/2027', '2.3.2027', '2-3-27', '2/3/2027 12:00:00 AM'])(
  '%s depends on the order',
  text => {
    expect(parseDateCell(text, DAY_FIRST)).toBe('2027-03-02');
    expect(parseDateCell(text, MONTH_FIRST)).toBe('2027-02-03');
  },
);

test('a two-digit year is never after latestYear', () => {
  expect(parseDateCell('1/1/32', DAY_FIRST)).toBe('2032-01-01');
  expect(parseDateCell('1/1/33', DAY_FIRST)).toBe('1933-01-01');
});

test.each([
  '2026-02-30',
  '29/02/2027',
  '2027',
  'March 2027',
  '1/2/202',
  '0000-01-01',
  'soon',
  '',
])('%j is not a date', text => {
  expect(parseDateCell(text, DAY_FIRST)).toBeUndefined();
});
