import {resolveLanguage} from '@bambalina/core/text/language';
import {createI18n} from './createI18n';
import {createFormatter} from './formatter';

function buildFormatter(languageTag, uses24HourClock = true) {
  const {t} = createI18n(resolveLanguage(languageTag));
  return createFormatter({languageTag, uses24HourClock}, t);
}

const british = buildFormatter('en-GB');
const american = buildFormatter('en-US', false);
const argentine = buildFormatter('es-AR');

test('an average has one decimal, with the separator of the locale', () => {
  expect(british.formatAverage(7)).toBe('7.0');
  expect(argentine.formatAverage(7)).toBe('7,0');
});

test('a missing average is a dash', () => {
  expect(british.formatAverage(null)).toBe('—');
});

test('a date follows the order of the locale', () => {
  expect(british.formatDate('2027-01-30', 'medium')).toBe('30 Jan 2027');
  expect(american.formatDate('2027-01-30', 'medium')).toBe('Jan 30, 2027');
});

test('a time follows the clock setting of the device', () => {
  expect(argentine.formatTime('19:30')).toBe('19:30');
  expect(american.formatTime('19:30')).toMatch(/^7:30\sPM$/);
});

test('weekday 1 is Monday and 7 is Sunday', () => {
  expect(british.formatWeekday(1, 'weekday')).toBe('Monday');
  expect(argentine.formatWeekday(7, 'weekday')).toBe('domingo');
});

test.each([
  ['2027-01-12T19:30:00+00:00', 'Tue 19:30'],
  ['2027-01-31T22:00:00-03:00', 'Sun 22:00'],
  ['2027-01-10T00:30:00-03:00', 'Sun 00:30 (Saturday night)'],
])('the start time %s shows as %s', (startTime, expected) => {
  expect(british.formatStartTime(startTime, 'weekdayShort')).toBe(expected);
});

test.each([
  ['2027-01-07T19:00:30Z', 'Just now'],
  ['2027-01-07T18:59:00Z', '1 minute ago'],
  ['2027-01-07T16:00:00Z', '3 hours ago'],
  ['2027-01-05T12:00:00Z', '2 days ago'],
  ['2026-12-20T12:00:00', '20 Dec 2026'],
])('on 7 January at 19:00 UTC, %s is "%s"', (instant, expected) => {
  const now = Date.parse('2027-01-07T19:00:00Z');
  expect(british.formatRelativeTime(instant, now)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [145, '2 h 25 min'],
])('a running time of %i minutes is "%s"', (runtimeMin, expected) => {
  expect(british.formatRuntime(runtimeMin)).toBe(expected);
});
