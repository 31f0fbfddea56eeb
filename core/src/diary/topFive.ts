import {z} from 'zod';
import {withMessage} from '../validation/issueMessage';
import {idSchema} from '../validation/scalars';

export const TOP_FIVE_SIZE = 5;

export const topFiveIdsSchema = z
  .array(idSchema)
  .refine(
    ids => ids.length <= TOP_FIVE_SIZE,
    withMessage({
      en: 'Your Top 5 holds five shows at most.',
      es: 'En tu Top 5 entran cinco obras como máximo.',
    }),
  )
  .refine(
    ids => new Set(ids).size === ids.length,
    withMessage({
      en: 'A production can be in your Top 5 only once.',
      es: 'Una producción puede estar una sola vez en tu Top 5.',
    }),
  );
