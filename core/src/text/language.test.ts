import {expect, test} from 'vitest';
import {resolveLanguage} from './language';

test.each([
  ['en-GB', 'en'],
  ['EN', 'en'],
  ['es-AR', 'es'],
  ['pt-BR', 'es'],
  ['fr-FR, en-US', 'es'],
])('%s resolves to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
