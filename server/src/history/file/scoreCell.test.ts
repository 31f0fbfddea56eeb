import {expect, test} from 'vitest';
import {detectScale, parseScoreCell} from './scoreCell';

test.each([
  ['3.5', 5, 7],
  ['3,5', 5, 7],
  ['3½', 5, 7],
  ['3.5E+00', 5, 7],
  ['★★★½', 10, 7],
  ['4 stars', 10, 8],
  ['4 out of 5', 10, 8],
  ['8/10', 5, 8],
  ['85%', 5, 9],
  ['84', 100, 8],
  ['2', 100, 1],
  ['0', 5, null],
  ['6', 5, undefined],
  ['-1', 5, undefined],
  ['0/0', 5, undefined],
  ['#N/A', 5, undefined],
] as const)('"%s" on a scale of %i is %s', (text, scale, expectedScore) => {
  expect(parseScoreCell(text, scale)).toBe(expectedScore);
});

test.each([
  ['Rating', '3 4.5 5', 5],
  ['Rating', '3 4 8', 10],
  ['Rating', '8 60 95', 100],
  ['Rating', '3 4 45', 5],
  ['Stars', '3 4 6', 5],
  ['Score out of 10', '2 3', 10],
])('"%s" with %s has a scale of %i', (header, cells, expectedScale) => {
  expect(detectScale(header, cells.split(' '))).toBe(expectedScale);
});
