import type {socialRoutes} from '@bambalina/core/social/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {getAgreement} from './agreement';
import {blockUser, unblockUser} from './blocks';
import {listFeed} from './feed';
import {followUser, unfollowUser} from './follows';
import {listFriendScores} from './friendEntries';
import {likeReview, unlikeReview} from './likes';
import {listPeople} from './peopleLists';
import {searchPeople} from './peopleSearch';
import {listReviews} from './productionReviews';
import {getProfile} from './profiles';
import {getReview} from './review';
import {listUserEntries} from './userEntries';

export function createSocialHandlers(
  context: ServerContext,
): Handlers<typeof socialRoutes> {
  return {
    searchPeople: ({user, query}) => searchPeople(context, user, query),
    getProfile: ({user, params}) => getProfile(context, user, params.id),
    listUserEntries: ({user, params, query}) =>
      listUserEntries(context, user, params.id, query),
    listFollowers: ({user, params, query}) =>
      listPeople(context, user, {list: 'followers', userId: params.id}, query),
    listFollowing: ({user, params, query}) =>
      listPeople(context, user, {list: 'following', userId: params.id}, query),
    getAgreement: ({user, params}) =>
      getAgreement(context.db, user.id, params.id),
    followUser: ({user, params}) => followUser(context, user.id, params.userId),
    unfollowUser: ({user, params}) =>
      unfollowUser(context, user.id, params.userId),
    async blockUser({user, params}) {
      await blockUser(context, user.id, params.userId);
      return {};
    },
    async unblockUser({user, params}) {
      await unblockUser(context, user.id, params.userId);
      return {};
    },
    listBlockedUsers: ({user, query}) =>
      listPeople(context, user, {list: 'blocked', userId: user.id}, query),
    listReviews: ({user, params, query}) =>
      listReviews(context, user, params.id, query),
    listFriendScores: ({user, params, query}) =>
      listFriendScores(context.db, user.id, params.id, query),
    getReview: ({user, params}) => getReview(context, user, params.id),
    likeReview: ({user, params}) => likeReview(context, user, params.id),
    unlikeReview: ({user, params}) => unlikeReview(context, user, params.id),
    listFeed: ({user, query}) => listFeed(context, user, query),
  };
}
