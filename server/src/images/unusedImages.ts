import {DAY_MS} from '@bambalina/core/time/durations';
import {and, eq, lte, notExists, type SQL} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {productions} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {runTransaction} from '../database/transaction';
import {images} from './tables';

// An editor uploads a poster before saving the production that refers to it.
const UPLOAD_GRACE_PERIOD_MS = DAY_MS;

async function deleteUnusedImages(tx: Database, filter: SQL): Promise<void> {
  const isUnused = and(
    filter,
    notExists(
      tx.select().from(users).where(eq(users.avatarImageId, images.id)),
    ),
    notExists(
      tx
        .select()
        .from(productions)
        .where(eq(productions.posterImageId, images.id)),
    ),
  );
  // The lock waits for uncommitted references, which the delete then sees.
  await tx.select({id: images.id}).from(images).where(isUnused).for('update');
  await tx.delete(images).where(isUnused);
}

export async function deleteImageIfUnused(
  tx: Database,
  imageId: string | null,
): Promise<void> {
  if (imageId) {
    await deleteUnusedImages(tx, eq(images.id, imageId));
  }
}

export function deleteAbandonedImages({
  db,
  clock,
}: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now() - UPLOAD_GRACE_PERIOD_MS);
  return runTransaction(db, tx =>
    deleteUnusedImages(tx, lte(images.createdAt, cutoff)),
  );
}
