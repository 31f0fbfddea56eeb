import {z} from 'zod';
import {withMessage} from '../validation/issueMessage';
import {createSingleLineSchema, createTextSchema} from '../validation/text';
import {isValidTicketUrl} from './ticketUrl';

// The editor's forms, the API and the spreadsheet importer share these rules.

const MAX_RUNTIME_MIN = 1440;

function createRangeSchema(min: number, max: number) {
  return z.number().refine(
    value => value >= min && value <= max,
    withMessage({
      en: `Enter a number from ${min} to ${max}.`,
      es: `Ingresá un número entre ${min} y ${max}.`,
    }),
  );
}

export const titleSchema = createSingleLineSchema(200);
export const versionLabelSchema = createSingleLineSchema(80);
export const synopsisSchema = createTextSchema(5000);
export const venueNameSchema = createSingleLineSchema(200);
export const areaSchema = createSingleLineSchema(80);
export const addressSchema = createTextSchema(300);
export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);

export const runtimeSchema = createRangeSchema(1, MAX_RUNTIME_MIN).refine(
  Number.isInteger,
  withMessage({
    en: 'Enter the running time in whole minutes.',
    es: 'Ingresá la duración en minutos enteros.',
  }),
);

export const ticketUrlSchema = createTextSchema(2048).refine(
  isValidTicketUrl,
  withMessage({
    en: 'Enter an https:// link with no user name or password.',
    es: 'Ingresá un enlace https:// sin usuario ni contraseña.',
  }),
);

export const creditsSchema = z
  .array(z.object({role: createTextSchema(80), name: createTextSchema(200)}))
  .max(200);
