import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fitText} from './fitText';
import {estimateTextWidth} from './textWidth';

const CONSTRAINTS = {
  width: 172,
  height: 100,
  maxLines: 4,
  maxFontSize: 44,
  minFontSize: 14,
  letterSpacing: 0,
  lineHeight: 1,
};

test('a short title takes the largest font size', () => {
  expect(fitText('SIX', CONSTRAINTS)).toEqual({lines: ['SIX'], fontSize: 44});
});

test('a long word shrinks rather than breaks', () => {
  expect(fitText('MEDIANOCHE', CONSTRAINTS).lines).toEqual(['MEDIANOCHE']);
});

test('a title breaks between words', () => {
  expect(fitText('THE TEMPEST', CONSTRAINTS).lines).toEqual(['THE', 'TEMPEST']);
});

test('a title breaks after a hyphen', () => {
  expect(fitText('SPIDER-MAN', CONSTRAINTS).lines).toEqual(['SPIDER-', 'MAN']);
});

test('a Japanese title breaks between characters', () => {
  expect(fitText('千と千尋の神隠し', CONSTRAINTS).lines).toEqual([
    '千と千尋',
    'の神隠し',
  ]);
});

test('a title that does not fit at the smallest size ends with an ellipsis', () => {
  const {lines} = fitText('TOMORROW AND '.repeat(15), CONSTRAINTS);
  expect(lines.at(-1)).toMatch(/…$/);
});

test('an accent adds no width', () => {
  expect(estimateTextWidth('Ñandú', 0)).toBe(estimateTextWidth('Nandu', 0));
});

test('any text stays inside its box', () => {
  const texts = fc.oneof(
    fc.lorem({maxCount: 30}),
    fc.string({unit: 'grapheme', maxLength: 200}),
  );
  fc.assert(
    fc.property(texts, text => {
      const {lines, fontSize} = fitText(text, CONSTRAINTS);
      const widths = lines.map(line =>
        Math.round(estimateTextWidth(line, 0) * fontSize),
      );
      expect(Math.max(...widths)).toBeLessThanOrEqual(CONSTRAINTS.width);
      expect(lines.length * fontSize).toBeLessThanOrEqual(CONSTRAINTS.height);
    }),
    {seed: 1, numRuns: 300},
  );
});
