import type {Page} from '@bambalina/core/api/pagination';
import type {Listing, ListingCard} from '@bambalina/core/catalogue/listing';
import {foldText} from '@bambalina/core/text/foldText';
import type {UtcOffsets} from '@bambalina/core/time/marketTime';
import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {RatingsById} from './listingQueries';

// Bounds the length of a cursor.
const SORTED_TITLE_LENGTH = 100;
const ITEMS_START = Buffer.from('{"items":[');
const ITEM_SEPARATOR = Buffer.from(',');

const compressBody = promisify(gzip);

export interface SerializedCard {
  card: ListingCard;
  sortKey: string;
  json: Buffer;
}

/** An immutable copy of one market's listing. Each card is serialized only once. */
export interface ListingSnapshot {
  /** In the order of `sortKey`. */
  items: SerializedCard[];
  utcOffsets: UtcOffsets;
  /** A hash of the content, so it is the same in every server process. */
  etag: string;
  /** Returns the response that holds every card, which is what the app requests. */
  getGzippedBody(): Promise<Buffer>;
}

function serializeCard(card: ListingCard): SerializedCard {
  return {
    card,
    sortKey: `${foldText(card.title).slice(0, SORTED_TITLE_LENGTH)}\t${card.id}`,
    json: Buffer.from(JSON.stringify(card)),
  };
}

export function serializePage(
  {items, nextCursor}: Page<SerializedCard>,
  utcOffsets: UtcOffsets,
): Buffer {
  const itemsEnd = `],"nextCursor":${JSON.stringify(nextCursor)},"utcOffsets":${JSON.stringify(utcOffsets)}}`;
  const chunks: Buffer[] = [ITEMS_START];
  for (const {json} of items) {
    if (chunks.length > 1) {
      chunks.push(ITEM_SEPARATOR);
    }
    chunks.push(json);
  }
  chunks.push(Buffer.from(itemsEnd));
  return Buffer.concat(chunks);
}

function buildSnapshot(
  items: SerializedCard[],
  utcOffsets: UtcOffsets,
): ListingSnapshot {
  const body = serializePage({items, nextCursor: null}, utcOffsets);
  let gzippedBody: Promise<Buffer> | undefined;
  return {
    items,
    utcOffsets,
    etag: `W/"${createHash('sha1').update(body).digest('base64')}"`,
    getGzippedBody: () => (gzippedBody ??= compressBody(body)),
  };
}

export function createSnapshot({items, utcOffsets}: Listing): ListingSnapshot {
  const sortedItems = items
    .map(serializeCard)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  return buildSnapshot(sortedItems, utcOffsets);
}

/** Returns `snapshot` itself when none of its ratings has changed. */
export function applyRatings(
  snapshot: ListingSnapshot,
  ratingsById: RatingsById,
): ListingSnapshot {
  const items = snapshot.items.map(item => {
    const card = {...item.card, ...ratingsById.get(item.card.id)};
    const isUnchanged =
      card.averageRating === item.card.averageRating &&
      card.ratingCount === item.card.ratingCount;
    return isUnchanged ? item : serializeCard(card);
  });
  return items.every((item, index) => item === snapshot.items[index])
    ? snapshot
    : buildSnapshot(items, snapshot.utcOffsets);
}
