import {z} from 'zod';
import {publicUserSchema} from '../accounts/user';
import {cardSchema} from '../catalogue/production';

export const personSchema = publicUserSchema.extend({
  followed: z.boolean().describe('Whether the caller follows this user'),
});

export const profileSchema = personSchema.extend({
  blocked: z.boolean().describe('Whether the caller has blocked this user'),
  topFive: z.array(cardSchema),
});

export const followStateSchema = personSchema.pick({
  followed: true,
  followerCount: true,
});

export type Person = z.output<typeof personSchema>;
export type Profile = z.output<typeof profileSchema>;
export type FollowState = z.output<typeof followStateSchema>;
