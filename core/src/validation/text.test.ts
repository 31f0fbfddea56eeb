import {expect, test} from 'vitest';
import {createSingleLineSchema, createTextSchema} from './text';

test.each([
  ['spaces', ' \n'],
  ['a zero-width space', '\u200b'],
  ['a control character', ' \u0001 '],
])('text of only %s is refused as blank', (_name, text) => {
  expect(createTextSchema(50).safeParse(text).success).toBe(false);
});

test('an emoji with a zero-width joiner is kept whole', () => {
  expect(createTextSchema(50).parse('👩\u200d🎤')).toBe('👩\u200d🎤');
});

test('a line break in a single-line field becomes one space', () => {
  expect(createSingleLineSchema(50).parse('Ana \r\n Duarte')).toBe(
    'Ana Duarte',
  );
});
