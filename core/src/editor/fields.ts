import {z} from 'zod';
import {
  addressSchema,
  areaSchema,
  creditsSchema,
  latitudeSchema,
  longitudeSchema,
  runtimeSchema,
  synopsisSchema,
  ticketUrlSchema,
  titleSchema,
  venueNameSchema,
  versionLabelSchema,
} from '../catalogue/fields';
import {genreSchema} from '../catalogue/genres';
import {marketSchema} from '../catalogue/markets';
import {scheduleSlotsSchema} from '../catalogue/scheduleSlot';
import {IMAGE_PATH_PREFIX} from '../images/imageUrl';
import {imageIdSchema} from '../images/routes';
import {withMessage} from '../validation/issueMessage';
import {idSchema, instantSchema, localDateSchema} from '../validation/scalars';

function isImagePath(url: string): boolean {
  const imageId = url.slice(IMAGE_PATH_PREFIX.length);
  return (
    url.startsWith(IMAGE_PATH_PREFIX) &&
    imageIdSchema.safeParse(imageId).success
  );
}

export const venueFieldsSchema = z.object({
  name: venueNameSchema,
  market: marketSchema,
  area: areaSchema.nullish(),
  address: addressSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

export const workFieldsSchema = z.object({
  title: titleSchema,
  genres: z
    .array(genreSchema)
    .overwrite(genres => [...new Set(genres)])
    .optional(),
});

export const productionFieldsSchema = z.object({
  workId: idSchema,
  venueId: idSchema,
  title: titleSchema.nullish().describe('Defaults to the work’s title'),
  versionLabel: versionLabelSchema
    .nullish()
    .describe('Defaults to the opening year'),
  openingDate: localDateSchema,
  closingDate: localDateSchema.nullish(),
  synopsis: synopsisSchema.nullish(),
  runtimeMin: runtimeSchema.nullish(),
  ticketUrl: ticketUrlSchema.nullish(),
  posterUrl: z
    .string()
    .refine(
      isImagePath,
      withMessage({
        en: 'Upload the poster first, then send the path that the upload returns.',
        es: 'Primero subí el afiche y después enviá la ruta que devuelve la carga.',
      }),
    )
    .nullish(),
  credits: creditsSchema.optional(),
});

export const scheduleFieldsSchema = z.object({
  slots: scheduleSlotsSchema,
  startsOn: localDateSchema.optional().describe('Defaults to the opening date'),
  endsOn: localDateSchema.nullish(),
});

export function hasUtcOffset(dateTime: string): boolean {
  return /(Z|[+-]\d\d:\d\d)$/.test(dateTime);
}

function isLocalDateTime(text: string): boolean {
  return [`${text}Z`, `${text}:00Z`].some(
    instant => instantSchema.safeParse(instant).success,
  );
}

export const startsAtSchema = z
  .string()
  .refine(
    text => instantSchema.safeParse(text).success || isLocalDateTime(text),
    withMessage({
      en: 'Enter a real date and time, as 2027-01-12T19:30.',
      es: 'Ingresá una fecha y un horario que existan, como 2027-01-12T19:30.',
    }),
  )
  .describe('An instant, or with no offset a local time at the venue');

const revisionSchema = z.object({
  revision: z
    .int()
    .optional()
    .describe('The revision that was read; a newer one gives 409'),
});

export const venueEditSchema = venueFieldsSchema
  .partial()
  .extend(revisionSchema.shape);
export const workEditSchema = workFieldsSchema
  .partial()
  .extend(revisionSchema.shape);
export const productionEditSchema = productionFieldsSchema
  .partial()
  .extend(revisionSchema.shape);
export const scheduleEditSchema = scheduleFieldsSchema.partial().extend({
  ...revisionSchema.shape,
  effectiveFrom: localDateSchema
    .optional()
    .describe('Earlier dates keep the current slots'),
});
export const performanceEditSchema = z.object({
  startsAt: startsAtSchema.optional(),
  cancelled: z.boolean().optional(),
});

export type VenueFields = z.output<typeof venueFieldsSchema>;
export type VenueEdit = z.output<typeof venueEditSchema>;
export type WorkFields = z.output<typeof workFieldsSchema>;
export type WorkEdit = z.output<typeof workEditSchema>;
export type ProductionFields = z.output<typeof productionFieldsSchema>;
export type ProductionEdit = z.output<typeof productionEditSchema>;
export type ScheduleFields = z.output<typeof scheduleFieldsSchema>;
export type ScheduleEdit = z.output<typeof scheduleEditSchema>;
export type PerformanceEdit = z.output<typeof performanceEditSchema>;
