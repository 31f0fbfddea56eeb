import type {Page} from '@bambalina/core/api/pagination';
import {selectMembers} from '@bambalina/core/arrays/bitSet';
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
): Page<SerializedCard> {
  const {items} = snapshot;
  const {limit} = query;
  const previousSortKey = decodeCursor(query.cursor, sortKeySchema);
  const startIndex = previousSortKey
    ? items.findLastIndex(({sortKey}) => sortKey <= previousSortKey) + 1
    : 0;
  const matches = selectMembers(items, snapshot.index.findMatches(query), {
    startIndex,
    maxCount: limit + 1,
  });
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
