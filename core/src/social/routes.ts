import {z} from 'zod';
import {publicUserSchema} from '../accounts/user';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  userIdParamsSchema,
  type RouteTable,
} from '../api/route';
import {entrySchema} from '../diary/entry';
import {searchQuerySchema} from '../validation/text';
import {agreementSchema} from './agreement';
import {followStateSchema, personSchema, profileSchema} from './profile';
import {friendScoreSchema, likeStateSchema, reviewSchema} from './review';

const peopleQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.default(''),
});

const reviewsQuerySchema = pageQuerySchema.extend({
  friendsFirst: z.stringbool().default(false),
});

export type PeopleQuery = z.output<typeof peopleQuerySchema>;
export type ReviewsQuery = z.output<typeof reviewsQuerySchema>;

export const socialRoutes = {
  searchPeople: {
    method: 'GET',
    path: '/users',
    access: 'optional',
    summary: 'Searches people by display name and handle, best match first',
    query: peopleQuerySchema,
    response: createPageSchema(personSchema),
  },
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    access: 'optional',
    summary: 'Returns a user’s public profile and Top 5',
    params: idParamsSchema,
    response: profileSchema,
  },
  listUserEntries: {
    method: 'GET',
    path: '/users/:id/log',
    access: 'optional',
    summary: 'Lists a user’s log entries, latest seen first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(entrySchema),
  },
  listFollowers: {
    method: 'GET',
    path: '/users/:id/followers',
    access: 'optional',
    summary: 'Lists a user’s followers, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  },
  listFollowing: {
    method: 'GET',
    path: '/users/:id/following',
    access: 'optional',
    summary: 'Lists the people whom a user follows, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  },
  getAgreement: {
    method: 'GET',
    path: '/users/:id/agreement',
    access: 'user',
    summary: 'Compares the caller’s scores with a user’s',
    params: idParamsSchema,
    response: agreementSchema,
  },
  followUser: {
    method: 'PUT',
    path: '/follows/:userId',
    access: 'user',
    summary: 'Follows a user',
    params: userIdParamsSchema,
    response: followStateSchema,
  },
  unfollowUser: {
    method: 'DELETE',
    path: '/follows/:userId',
    access: 'user',
    summary: 'Stops following a user',
    params: userIdParamsSchema,
    response: followStateSchema,
  },
  blockUser: {
    method: 'PUT',
    path: '/blocks/:userId',
    access: 'user',
    summary: 'Blocks a user and ends follows in both directions',
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'user',
    summary: 'Removes the caller’s block of a user',
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    access: 'user',
    summary: 'Lists the people whom the caller has blocked, newest first',
    query: pageQuerySchema,
    response: createPageSchema(publicUserSchema),
  },
  listReviews: {
    method: 'GET',
    path: '/productions/:id/reviews',
    access: 'optional',
    summary: 'Lists a production’s reviews, newest first or friends first',
    params: idParamsSchema,
    query: reviewsQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  listFriendScores: {
    method: 'GET',
    path: '/productions/:id/friends',
    access: 'user',
    summary: 'Lists the friends who saw a production, with their scores',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(friendScoreSchema),
  },
  getReview: {
    method: 'GET',
    path: '/reviews/:id',
    access: 'optional',
    summary: 'Returns one review',
    params: idParamsSchema,
    response: reviewSchema,
  },
  likeReview: {
    method: 'PUT',
    path: '/reviews/:id/like',
    access: 'user',
    summary: 'Likes a review',
    params: idParamsSchema,
    response: likeStateSchema,
  },
  unlikeReview: {
    method: 'DELETE',
    path: '/reviews/:id/like',
    access: 'user',
    summary: 'Removes the caller’s like of a review',
    params: idParamsSchema,
    response: likeStateSchema,
  },
  listFeed: {
    method: 'GET',
    path: '/feed',
    access: 'user',
    summary: 'Lists the log entries of the caller’s friends, newest first',
    query: pageQuerySchema,
    response: createPageSchema(entrySchema),
  },
} as const satisfies RouteTable;
