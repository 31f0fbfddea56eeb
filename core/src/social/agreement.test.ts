import {expect, test} from 'vitest';
import {computeAgreementPercent} from './agreement';

test.each([
  {differenceSum: 0, sharedCount: 3, expected: 100},
  {differenceSum: 18, sharedCount: 2, expected: 0},
  {differenceSum: 3, sharedCount: 2, expected: 83},
])(
  'scores that differ by $differenceSum over $sharedCount productions agree $expected%',
  ({differenceSum, sharedCount, expected}) => {
    expect(computeAgreementPercent(differenceSum, sharedCount)).toBe(expected);
  },
);

test('users with no production in common have no agreement', () => {
  expect(computeAgreementPercent(0, 0)).toBeNull();
});
