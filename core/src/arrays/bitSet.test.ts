import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  createBitSet,
  intersectBitSets,
  selectMembers,
  uniteBitSets,
} from './bitSet';

const numbers = fc.array(fc.nat(), {maxLength: 100, size: 'max'});
const isEven = number => number % 2 === 0;
const isMultipleOfThree = number => number % 3 === 0;

test.each([
  [uniteBitSets, number => isEven(number) || isMultipleOfThree(number)],
  [intersectBitSets, number => number % 6 === 0],
])('%o selects what the equivalent filter does', (combineSets, isExpected) => {
  fc.assert(
    fc.property(numbers, items => {
      const bitSet = combineSets(
        createBitSet(items, isEven),
        createBitSet(items, isMultipleOfThree),
      );
      expect(selectMembers(items, bitSet)).toEqual(items.filter(isExpected));
    }),
    {seed: 1},
  );
});

test('a selection starts at startIndex and stops at maxCount', () => {
  fc.assert(
    fc.property(
      numbers,
      fc.nat(100),
      fc.nat(40),
      (items, startIndex, maxCount) => {
        expect(
          selectMembers(items, createBitSet(items, isEven), {
            startIndex,
            maxCount,
          }),
        ).toEqual(items.slice(startIndex).filter(isEven).slice(0, maxCount));
      },
    ),
    {seed: 1},
  );
});
