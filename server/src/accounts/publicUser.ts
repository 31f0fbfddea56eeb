import type {PublicUser} from '@bambalina/core/accounts/user';
import type {SQL} from 'drizzle-orm';
import {selectJsonObject} from '../database/json';
import {selectImagePath} from '../images/imagePath';
import {users} from './tables';

/** Selects the public view of a row of `users`. */
export const publicUserJson: SQL<PublicUser> = selectJsonObject({
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarUrl: selectImagePath(users.avatarImageId),
  followerCount: users.followerCount,
  followingCount: users.followingCount,
  seenCount: users.seenCount,
});
