import {expect, test} from 'vitest';
import {computeAverageRating} from './averageRating';

test.each([
  [14, 2, 7],
  [141, 20, 7.1],
  [179, 20, 9],
  [139, 20, 7],
  [23, 3, 7.7],
])('%i over %i ratings rounds half up to %d', (sum, count, expected) => {
  expect(computeAverageRating(sum, count)).toBe(expected);
});

test('a production without ratings has no average', () => {
  expect(computeAverageRating(0, 0)).toBeNull();
});
