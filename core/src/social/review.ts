import {z} from 'zod';
import {entrySchema} from '../diary/entry';

export const reviewSchema = entrySchema.extend({
  byFriend: z.boolean().describe('Whether the caller follows the author'),
});

export const friendScoreSchema = entrySchema.pick({
  id: true,
  author: true,
  score: true,
});

export const likeStateSchema = entrySchema.pick({liked: true, likeCount: true});

export type Review = z.output<typeof reviewSchema>;
export type FriendScore = z.output<typeof friendScoreSchema>;
export type LikeState = z.output<typeof likeStateSchema>;
