import {z} from 'zod';
import {createPageSchema} from '../api/pagination';
import {foldText} from '../text/foldText';
import {utcOffsetsSchema} from '../time/marketTime';
import {cardSchema, type Card} from './production';

export const listingCardSchema = cardSchema.extend({
  localStartTimes: z
    .array(z.string())
    .describe(
      'Market time, as 2027-01-10T20:30: the next 28 days, or else the first performance after them',
    ),
});

export const listingPageSchema = createPageSchema(listingCardSchema).extend({
  utcOffsets: utcOffsetsSchema,
});

export type ListingCard = z.output<typeof listingCardSchema>;
export type Listing = Omit<z.output<typeof listingPageSchema>, 'nextCursor'>;

/** Returns one spelling of each area, in alphabetical order. */
export function listAreas(cards: Card[]): string[] {
  const spellings = new Set(cards.flatMap(({venue}) => venue.area ?? []));
  const areasByKey = new Map(
    [...spellings].map(area => [foldText(area), area]),
  );
  return [...areasByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, area]) => area);
}

/** Returns the titles that need their version label to be told apart. */
export function findRepeatedTitles(cards: Card[]): Set<string> {
  const seenTitles = new Set<string>();
  const repeatedTitles = new Set<string>();
  for (const {title} of cards) {
    if (seenTitles.has(title)) {
      repeatedTitles.add(title);
    }
    seenTitles.add(title);
  }
  return repeatedTitles;
}
