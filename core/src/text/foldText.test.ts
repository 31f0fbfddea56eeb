import {expect, test} from 'vitest';
import {foldText} from './foldText';

test.each([
  ['San Nicolás', 'san nicolas'],
  [' san  nicolas', 'san nicolas'],
  ['Spider-Man', 'spider man'],
  ['A Doll’s House', 'a dolls house'],
  ['%%', ''],
])('"%s" folds to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
