import {z} from 'zod';
import {utcOffsetsSchema} from '../time/marketTime';
import {listingCardSchema} from './listing';
import {MARKET_NAMES} from './markets';
import {venueSummarySchema, type VenueSummary} from './production';

export const venueSchema = venueSummarySchema.extend({
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export const venueDetailSchema = venueSchema.extend({
  productions: z
    .array(listingCardSchema)
    .describe('Running productions, then upcoming ones; never closed ones'),
  utcOffsets: utcOffsetsSchema,
});

export type VenueDetail = z.output<typeof venueDetailSchema>;

/** Returns "Soho · West End", or only the market for a venue with no area. */
export function describeVenueLocation({area, market}: VenueSummary): string {
  return [area, MARKET_NAMES[market]].filter(Boolean).join(' · ');
}
