import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatCreditsCell, parseCreditsCell} from './creditsCell';

test.each(['; ', '\n'])(
  'roles separated by %j each take their names',
  separator => {
    expect(
      parseCreditsCell(`Director: A. Name${separator}Cast: B. Name, C. Name`),
    ).toEqual([
      {role: 'Director', name: 'A. Name'},
      {role: 'Cast', name: 'B. Name'},
      {role: 'Cast', name: 'C. Name'},
    ]);
  },
);

test.each(['A. Name', 'Director:', 'Director: A. Name; B. Name', ';'])(
  '%j is not a list of credits',
  text => {
    expect(parseCreditsCell(text)).toBeUndefined();
  },
);

test('credits with delimiters and quotation marks read back whole', () => {
  const term = fc
    .string({unit: fc.constantFrom(...'ab ,;:"\n')})
    .map(text => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(
      fc.array(fc.record({role: term, name: term}), {minLength: 1}),
      credits => {
        expect(parseCreditsCell(formatCreditsCell(credits))).toEqual(credits);
      },
    ),
    {seed: 1},
  );
});
