import {IMAGE_PATH_PREFIX} from '@bambalina/core/images/imageUrl';
import type {imageRoutes} from '@bambalina/core/images/routes';
import {getCurrentUser} from '../accounts/users';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {readUploadedFile} from '../http/upload';
import {replaceAvatar} from './avatars';
import {getImageBytes, storeImage} from './images';

const IMAGE_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  // Link previews embed posters from other origins.
  'cross-origin-resource-policy': 'cross-origin',
};

export function createImageHandlers(
  context: ServerContext,
): Handlers<typeof imageRoutes> {
  const {db} = context;
  return {
    async getImage({params, query, reply}) {
      const bytes = await getImageBytes(db, params.id, query.size);
      reply.headers(IMAGE_HEADERS);
      return bytes;
    },
    async uploadImage({request}) {
      const {bytes} = await readUploadedFile(request);
      const imageId = await storeImage(context, bytes, 'poster');
      return {imageId, imageUrl: IMAGE_PATH_PREFIX + imageId};
    },
    async setAvatar({request, session, user}) {
      const {bytes} = await readUploadedFile(request);
      const imageId = await storeImage(context, bytes, 'avatar');
      await replaceAvatar(db, user.id, imageId);
      return getCurrentUser(db, session.accountId);
    },
    async removeAvatar({session, user}) {
      await replaceAvatar(db, user.id, null);
      return getCurrentUser(db, session.accountId);
    },
  };
}
