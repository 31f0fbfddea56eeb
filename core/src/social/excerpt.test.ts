import {expect, test} from 'vitest';
import {getExcerpt} from './excerpt';

test('text that fits is unchanged', () => {
  expect(getExcerpt('Bring\ntissues', 13)).toBe('Bring\ntissues');
});

test('long text ends after a whole word', () => {
  expect(getExcerpt('Slow to start, but funny', 17)).toBe('Slow to start…');
});

test('text without spaces ends after a whole code point', () => {
  expect(getExcerpt('🎭🎭🎭', 2)).toBe('🎭🎭…');
});

test('text with many lines ends after the sixth', () => {
  expect(getExcerpt('1\n2\n3\n4\n5\n6\n7', 100)).toBe('1\n2\n3\n4\n5\n6…');
});
