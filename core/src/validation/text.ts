import {z} from 'zod';
import {withMessage} from './issueMessage';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The length that the limits apply to: code points, after NFC and trimming. */
export function countCharacters(text: string): number {
  return countCodePoints(text.normalize('NFC').trim());
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Zero-width and control characters survive trimming, but show nothing. */
export function isBlankText(text: string): boolean {
  return /^[\s\p{Cc}\p{Cf}]*$/u.test(text);
}

/** Normalized, trimmed text of 0 to `maxLength` code points. */
export function createBlankableTextSchema(maxLength: number) {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .refine(
      text => countCodePoints(text) <= maxLength,
      withMessage({
        en: `Use ${maxLength} characters at most.`,
        es: `Usá ${maxLength} caracteres como máximo.`,
      }),
    )
    .refine(
      isStorable,
      withMessage({
        en: 'The text has a character that can’t be saved.',
        es: 'El texto tiene un carácter que no se puede guardar.',
      }),
    )
    .meta({maxLength});
}

/** Normalized, trimmed text of 1 to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return createBlankableTextSchema(maxLength).refine(
    text => !isBlankText(text),
    withMessage({en: 'This can’t be blank.', es: 'No puede quedar en blanco.'}),
  );
}

/** As `createTextSchema`, with a space in place of each line break or tab. */
export function createSingleLineSchema(maxLength: number) {
  return createTextSchema(maxLength).overwrite(text =>
    text.replace(/ *[\t\n\r]\s*/g, ' '),
  );
}

export const MAX_SEARCH_QUERY_LENGTH = 100;

export const searchQuerySchema = createBlankableTextSchema(
  MAX_SEARCH_QUERY_LENGTH,
);
