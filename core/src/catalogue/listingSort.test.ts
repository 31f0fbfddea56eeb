import {expect, test} from 'vitest';
import {sortListing} from './listingSort';

const RESULTS = [
  ['Unscheduled', null, null, 0, null],
  ['Popular', '2027-01-09T19:30', 7.5, 90, '2027-06-01'],
  ['Acclaimed', '2027-01-10T19:30', 9.1, 4, '2027-01-20'],
  ['Tonight', '2027-01-07T19:30', 7.5, 10, '2027-03-01'],
].map(([title, nextStartTime, averageRating, ratingCount, closingDate]) => ({
  production: {title, averageRating, ratingCount, closingDate},
  nextStartTime,
}));

test.each([
  ['nextPerformance', ['Tonight', 'Popular', 'Acclaimed', 'Unscheduled']],
  ['rating', ['Acclaimed', 'Popular', 'Tonight', 'Unscheduled']],
  ['popularity', ['Popular', 'Tonight', 'Acclaimed', 'Unscheduled']],
  ['closingSoon', ['Acclaimed', 'Tonight', 'Popular', 'Unscheduled']],
])('sorting by %s gives %j', (sort, expectedTitles) => {
  const titles = sortListing(RESULTS, sort).map(
    ({production}) => production.title,
  );
  expect(titles).toEqual(expectedTitles);
});
