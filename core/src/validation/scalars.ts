import {z} from 'zod';
import {withMessage} from './issueMessage';

export const idSchema = z.guid().toLowerCase();

const isoDateSchema = z.iso.date();

/** A calendar date. It stays a `YYYY-MM-DD` string from database to screen. */
export const localDateSchema = z
  .string()
  .refine(
    text => isoDateSchema.safeParse(text).success && text >= '1000',
    withMessage({
      en: 'Enter a real date, as YYYY-MM-DD.',
      es: 'Ingresá una fecha que exista, como AAAA-MM-DD.',
    }),
  )
  .meta({format: 'date'});

export const localTimeSchema = z.string().refine(
  text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
  withMessage({
    en: 'Enter a time, as 19:30.',
    es: 'Ingresá un horario, como 19:30.',
  }),
);

export const instantSchema = z.iso.datetime({offset: true, abort: true}).refine(
  text => Date.parse(text) >= 0 && text < '9999',
  withMessage({
    en: 'Enter a time between the years 1970 and 9998.',
    es: 'Ingresá un momento entre los años 1970 y 9998.',
  }),
);

export const monthSchema = z.string().refine(
  text => /^[1-9]\d{3}-(0[1-9]|1[0-2])$/.test(text),
  withMessage({
    en: 'Enter a month, as YYYY-MM.',
    es: 'Ingresá un mes, como AAAA-MM.',
  }),
);
