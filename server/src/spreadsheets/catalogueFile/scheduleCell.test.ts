import {expect, test} from 'vitest';
import {formatScheduleCell, parseScheduleCell} from './scheduleCell';

test('a weekday and a time are one slot for the whole run', () => {
  expect(parseScheduleCell('sáb 20:30')).toEqual([
    {slots: [{weekday: 6, time: '20:30'}], startsOn: null, endsOn: null},
  ]);
});

test.each([
  ['Wed, Sat 14:30; Tue-Sat 19:30', 'Tue-Sat 19:30; Wed, Sat 14:30'],
  ['de jueves a sábado a las 20.30 hs', 'Thu-Sat 20:30'],
  ['Sáb. y dom. 18hs y 21hs', 'Sat, Sun 18:00; Sat, Sun 21:00'],
  ['Fri–Mon 7:30 PM', 'Mon, Fri-Sun 19:30'],
  ['Sat 12pm, Sun 0:30', 'Sat 12:00; Sun 00:30'],
  [
    'dom 15:00 desde 2027-03-01 | sáb 19:30 hasta 2027-02-28',
    'Sat 19:30 until 2027-02-28 | Sun 15:00 from 2027-03-01',
  ],
])('%s means %s', (text, expectedText) => {
  expect(formatScheduleCell(parseScheduleCell(text), '2027-01-01')).toBe(
    expectedText,
  );
});

test.each([
  'Sat',
  '19:30',
  'Sat 25:00',
  'Sat 7:30',
  'Sat 19:30; Sun',
  'Sat 19:30-22:00',
  'Sat 19:30 except holidays',
  'Sat 19:30 from 03/04/2027',
])('%j is not a schedule', text => {
  expect(parseScheduleCell(text)).toBeUndefined();
});
