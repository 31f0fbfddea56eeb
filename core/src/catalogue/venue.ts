import {z} from 'zod';
import {utcOffsetsSchema} from '../time/marketTime';
import {listingCardSchema} from './listing';
import {venueSummarySchema} from './production';

export const venueDetailSchema = venueSummarySchema.extend({
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  productions: z
    .array(listingCardSchema)
    .describe('Running productions, then upcoming ones; never closed ones'),
  utcOffsets: utcOffsetsSchema,
});

export type VenueDetail = z.output<typeof venueDetailSchema>;
