import {z} from 'zod';
import {createOptionalTextSchema} from '../validation/formFields';
import {withMessage} from '../validation/issueMessage';
import {localDateSchema} from '../validation/scalars';
import {createTextSchema} from '../validation/text';

export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
export const MAX_REVIEW_LENGTH = 2000;
export const MAX_VISIT_NOTE_LENGTH = 2000;

const scoreSchema = z
  .number()
  .refine(
    score => SCORES.includes(score),
    withMessage({
      en: 'A score is a whole number from 1 to 10.',
      es: 'El puntaje es un número entero del 1 al 10.',
    }),
  )
  .meta({enum: SCORES});

export const reviewTextSchema = createTextSchema(MAX_REVIEW_LENGTH);
export const visitNoteSchema = createTextSchema(MAX_VISIT_NOTE_LENGTH);

/** An absent field is left unchanged, and null clears it. */
export const entryFieldsSchema = z.object({
  score: scoreSchema.nullish(),
  seenOn: localDateSchema.nullish(),
  reviewText: reviewTextSchema.nullish(),
  hasSpoilers: z.boolean().nullish(),
});

export const visitFieldsSchema = z.object({
  seenOn: localDateSchema.nullable(),
  note: visitNoteSchema.nullish(),
});

/** In a form, blank text clears the field; the API refuses it. */
export const entryFormSchema = entryFieldsSchema.extend({
  reviewText: createOptionalTextSchema(reviewTextSchema).nullish(),
});

export const visitFormSchema = visitFieldsSchema.partial().extend({
  note: createOptionalTextSchema(visitNoteSchema).nullish(),
});

export type EntryFields = z.output<typeof entryFieldsSchema>;
export type VisitFields = z.output<typeof visitFieldsSchema>;
