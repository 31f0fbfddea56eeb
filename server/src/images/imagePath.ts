import {IMAGE_PATH_PREFIX} from '@bambalina/core/images/imageUrl';
import {sql, type Column, type SQL} from 'drizzle-orm';

/** Selects a `posterUrl` or `avatarUrl`; null when `imageId` is null. */
export function selectImagePath(imageId: Column): SQL<string | null> {
  return sql`${sql.raw(`'${IMAGE_PATH_PREFIX}'`)} || ${imageId}`;
}
