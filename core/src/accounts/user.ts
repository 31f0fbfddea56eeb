import {z} from 'zod';
import {LANGUAGES} from '../text/language';

export const USER_ROLES = ['user', 'editor'] as const;

export const publicUserSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  followerCount: z.number(),
  followingCount: z.number(),
  seenCount: z.number(),
});

/** The only schema with an e-mail address. */
export const currentUserSchema = publicUserSchema.extend({
  email: z.string(),
  role: z.enum(USER_ROLES),
  language: z.enum(LANGUAGES),
  notifyOnFollow: z.boolean(),
  notifyOnLike: z.boolean(),
  suspended: z.boolean(),
});

export type PublicUser = z.output<typeof publicUserSchema>;
export type CurrentUser = z.output<typeof currentUserSchema>;
