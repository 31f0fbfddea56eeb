import {eq} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import {users} from '../accounts/tables';
import type {PooledDatabase} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {imageErrors} from './errors';
import {deleteImageIfUnused} from './unusedImages';

export function replaceAvatar(
  db: PooledDatabase,
  userId: string,
  avatarImageId: string | null,
): Promise<void> {
  return runTransaction(db, async tx => {
    await lockUsers(tx, userId);
    const {previousImageId} = await tx
      .select({previousImageId: users.avatarImageId})
      .from(users)
      .where(eq(users.id, userId))
      .then(getOnlyRow);
    await tx
      .update(users)
      .set({avatarImageId})
      .where(eq(users.id, userId))
      .catch(
        mapConstraintErrors({
          users_avatar_image_id_images_id_fk: imageErrors.deletedConcurrently,
        }),
      );
    await deleteImageIfUnused(tx, previousImageId);
  });
}
