import {expect, test} from 'vitest';
import {flattenWeeklyTimes, groupSlotsByTime} from './weeklyTimes';

const eightShowWeek = [
  {time: '19:30', weekdays: [1, 2, 3, 4, 5, 6]},
  {time: '14:30', weekdays: [3, 6]},
];

test('an eight-show week is two curtain times', () => {
  const slots = flattenWeeklyTimes(eightShowWeek);
  expect(slots).toHaveLength(8);
  expect(groupSlotsByTime(slots)).toEqual(eightShowWeek);
});

test('a slot that is entered twice counts once', () => {
  const slots = flattenWeeklyTimes([
    {time: '20:30', weekdays: [6, 5]},
    {time: '20:30', weekdays: [6]},
  ]);
  expect(slots).toEqual([
    {weekday: 5, time: '20:30'},
    {weekday: 6, time: '20:30'},
  ]);
});
