import type {Page} from '@bambalina/core/api/pagination';
import {createListingFilter} from '@bambalina/core/catalogue/listingFilter';
import type {ListingQuery} from '@bambalina/core/catalogue/listingQuery';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {buildPage, decodeCursor} from '../http/cursor';
import {
  serializePage,
  type ListingSnapshot,
  type SerializedCard,
} from './listingSnapshot';

const sortKeySchema = z.string();
// A header with a quality value is left to the compression plugin.
const PLAIN_GZIP_PATTERN = /\bgzip\s*(,|$)/;

export function selectListingPage(
  snapshot: ListingSnapshot,
  query: ListingQuery,
  now: number,
): Page<SerializedCard> {
  const {limit} = query;
  const previousSortKey = decodeCursor(query.cursor, sortKeySchema) ?? '';
  const {matchesCard} = createListingFilter(query, snapshot.utcOffsets, now);
  const matches: SerializedCard[] = [];
  for (const item of snapshot.items) {
    if (matches.length > limit) {
      break;
    }
    if (item.sortKey > previousSortKey && matchesCard(item.card)) {
      matches.push(item);
    }
  }
  return buildPage(matches, {
    limit,
    getSortKey: item => item.sortKey,
    toItem: item => item,
  });
}

/** Sets the headers of `reply` and returns its body. */
export async function buildListingResponse(
  snapshot: ListingSnapshot,
  page: Page<SerializedCard>,
  reply: FastifyReply,
): Promise<Buffer> {
  reply.headers({etag: snapshot.etag, vary: 'accept-encoding'});
  const isWholeMarket = page.items.length === snapshot.items.length;
  const acceptedEncodings = reply.request.headers['accept-encoding'] ?? '';
  if (isWholeMarket && PLAIN_GZIP_PATTERN.test(acceptedEncodings)) {
    reply.header('content-encoding', 'gzip');
    return snapshot.getGzippedBody();
  }
  return serializePage(page, snapshot.utcOffsets);
}
