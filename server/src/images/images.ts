import type {ImageSize} from '@bambalina/core/images/imageUrl';
import {eq} from 'drizzle-orm';
import {hash} from 'node:crypto';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {commonErrors} from '../http/errors';
import {encodeImage, type ImageKind} from './encodeImage';
import {images} from './tables';

const COLUMNS_BY_SIZE = {list: images.listBytes, full: images.fullBytes};

/** Keeps 128 bits of the hash: ids do not compress, and a listing has hundreds. */
export function computeImageId(bytes: Buffer): string {
  return hash('sha256', bytes).slice(0, 32);
}

/** The one path of every uploaded image. Returns the image's id. */
export async function storeImage(
  {db, clock}: ServerContext,
  bytes: Buffer,
  kind: ImageKind,
): Promise<string> {
  const encoded = await encodeImage(bytes, kind);
  const id = computeImageId(encoded.fullBytes);
  const createdAt = new Date(clock.now());
  await db
    .insert(images)
    .values({id, ...encoded, createdAt})
    // A repeated upload restarts the grace period of `deleteAbandonedImages`.
    .onConflictDoUpdate({target: images.id, set: {createdAt}});
  return id;
}

export async function getImageBytes(
  db: Database,
  imageId: string,
  size: ImageSize,
): Promise<Buffer> {
  const [image] = await db
    .select({bytes: COLUMNS_BY_SIZE[size]})
    .from(images)
    .where(eq(images.id, imageId));
  if (!image) {
    throw commonErrors.notFound();
  }
  return image.bytes;
}
