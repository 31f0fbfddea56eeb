import {expect, test} from 'vitest';
import {parseNumberCell} from './numberCell';

test.each(['-34.6', '-34,6', '−34,60', '-3.46E+01'])('%s is -34.6', text => {
  expect(parseNumberCell(text)).toBe(-34.6);
});

test.each(['', 'NaN', 'Infinity', '0x10', '1.234,5', '-3.460.108', 'about 90'])(
  '%j is not a number',
  text => {
    expect(parseNumberCell(text)).toBeUndefined();
  },
);
