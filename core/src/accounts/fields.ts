import {z} from 'zod';
import {LANGUAGES} from '../text/language';
import {withMessage} from '../validation/issueMessage';
import {createSingleLineSchema} from '../validation/text';

export const EMAIL_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    text => text.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(text),
    withMessage({
      en: 'Enter a valid e-mail address.',
      es: 'Ingresá un e-mail válido.',
    }),
  )
  .meta({format: 'email'});

export const emailCodeSchema = z
  .string()
  .trim()
  .refine(
    text => text.length === EMAIL_CODE_LENGTH && /^\d+$/.test(text),
    withMessage({
      en: `Enter the ${EMAIL_CODE_LENGTH} digits of the code.`,
      es: `Ingresá los ${EMAIL_CODE_LENGTH} dígitos del código.`,
    }),
  );

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    text => /^[a-z0-9_]{3,20}$/.test(text),
    withMessage({
      en: 'Use 3 to 20 characters: a–z, 0–9 or _.',
      es: 'Usá entre 3 y 20 caracteres: a–z, 0–9 o _.',
    }),
  );

export const profileFieldsSchema = z.object({
  displayName: createSingleLineSchema(50),
  handle: handleSchema,
});

export const userChangesSchema = profileFieldsSchema
  .extend({
    language: z.enum(LANGUAGES),
    notifyOnFollow: z.boolean(),
    notifyOnLike: z.boolean(),
  })
  .partial();

export type UserChanges = z.output<typeof userChangesSchema>;
export type ProfileFields = z.output<typeof profileFieldsSchema>;
