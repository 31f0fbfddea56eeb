import type {Page} from '@bambalina/core/api/pagination';
import type {Listing, ListingCard} from '@bambalina/core/catalogue/listing';
import {
  indexListing,
  type ListingIndex,
} from '@bambalina/core/catalogue/listingFilter';
import {foldText} from '@bambalina/core/text/foldText';
import type {UtcOffsets} from '@bambalina/core/time/marketTime';
import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {RatingsById} from './ratingChanges';

// Bounds the length of a cursor.
const SORTED_TITLE_LENGTH = 100;
const ITEMS_START = Buffer.from('{"items":[');

const compressBody = promisify(gzip);

export interface SerializedCard {
  card: ListingCard;
  sortKey: string;
  /** The card's JSON after a comma, which halves the chunks of a page. */
  separatedJson: Buffer;
}

/** An immutable copy of one market's listing. Each card is serialized only once. */
export interface ListingSnapshot {
  /** In the order of `sortKey`. */
  items: SerializedCard[];
  utcOffsets: UtcOffsets;
  index: ListingIndex;
  /** A hash of the content, so it is the same in every server process. */
  etag: string;
  /** Returns the response that holds every card, which is what the app requests. */
  getGzippedBody(): Promise<Buffer>;
}

function serializeCard(card: ListingCard): SerializedCard {
  return {
    card,
    sortKey: `${foldText(card.title).slice(0, SORTED_TITLE_LENGTH)}\t${card.id}`,
    separatedJson: Buffer.from(`,${JSON.stringify(card)}`),
  };
}

export function serializePage(
  {items, nextCursor}: Page<SerializedCard>,
  utcOffsets: UtcOffsets,
): Buffer {
  const itemsEnd = `],"nextCursor":${JSON.stringify(nextCursor)},"utcOffsets":${JSON.stringify(utcOffsets)}}`;
  const itemChunks = items.map(({separatedJson}, index) =>
    index === 0 ? separatedJson.subarray(1) : separatedJson,
  );
  return Buffer.concat([ITEMS_START, ...itemChunks, Buffer.from(itemsEnd)]);
}

function buildSnapshot(
  items: SerializedCard[],
  utcOffsets: UtcOffsets,
  now: number,
): ListingSnapshot {
  const body = serializePage({items, nextCursor: null}, utcOffsets);
  let gzippedBody: Promise<Buffer> | undefined;
  return {
    items,
    utcOffsets,
    index: indexListing({items: items.map(({card}) => card), utcOffsets}, now),
    etag: `W/"${createHash('sha1').update(body).digest('base64')}"`,
    getGzippedBody: () => (gzippedBody ??= compressBody(body)),
  };
}

export function createSnapshot(
  {items, utcOffsets}: Listing,
  now: number,
): ListingSnapshot {
  const sortedItems = items
    .map(serializeCard)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  return buildSnapshot(sortedItems, utcOffsets, now);
}

/** Returns `snapshot` itself when none of its ratings has changed. */
export function applyRatings(
  snapshot: ListingSnapshot,
  ratingsById: RatingsById,
  now: number,
): ListingSnapshot {
  const items = snapshot.items.map(item => {
    const {card} = item;
    const {averageRating, ratingCount} = ratingsById.get(card.id) ?? card;
    const isUnchanged =
      averageRating === card.averageRating && ratingCount === card.ratingCount;
    return isUnchanged
      ? item
      : serializeCard({...card, averageRating, ratingCount});
  });
  return items.every((item, index) => item === snapshot.items[index])
    ? snapshot
    : buildSnapshot(items, snapshot.utcOffsets, now);
}
