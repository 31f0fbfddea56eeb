import {z} from 'zod';
import {withMessage} from './issueMessage';
import {isBlankText} from './text';

// A form holds each field as text, empty while unset. These adapt the API's schemas to that.

export function createOptionalTextSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform(text => (isBlankText(text) ? null : text))
    .pipe(schema.nullable());
}

/** Takes a decimal comma, which is all that a Spanish keypad offers. */
export function createOptionalNumberSchema(schema: z.ZodType<number, number>) {
  return z
    .string()
    .transform(text =>
      isBlankText(text) ? null : Number(text.replace(',', '.')),
    )
    .pipe(schema.nullable());
}

/** For a value that comes from a picker, and so is either valid or unset. */
export const requiredChoiceSchema = z
  .string()
  .refine(
    text => text !== '',
    withMessage({en: 'This is required.', es: 'Este dato es obligatorio.'}),
  );
