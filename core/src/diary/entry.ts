import {z} from 'zod';
import {publicUserSchema} from '../accounts/user';
import {cardSchema, productionDetailSchema} from '../catalogue/production';

export const entrySchema = z.object({
  id: z.string(),
  author: publicUserSchema,
  production: cardSchema,
  score: z.number().nullable(),
  seenOn: z.string().nullable(),
  reviewText: z.string().nullable(),
  hasSpoilers: z.boolean(),
  hidden: z.boolean().describe('The text is withheld from other users'),
  likeCount: z.number(),
  liked: z.boolean().describe('Whether the caller likes the review'),
  activityAt: z
    .string()
    .describe('When the entry was made, first scored or first reviewed'),
});

const visitSchema = z.object({
  id: z.string(),
  seenOn: z.string().nullable(),
  note: z.string().nullable(),
});

export const ownEntrySchema = entrySchema.extend({
  visits: z.array(visitSchema).describe('Latest first, undated last'),
});

/** Carries the whole detail, so that saved productions are readable offline. */
export const watchlistItemSchema = z.object({
  production: productionDetailSchema,
  addedAt: z.string(),
});

/** The stored state after a diary write, whether or not that write won. */
export const diaryWriteResultSchema = z.object({
  entry: ownEntrySchema.nullable(),
  watchlistAddedAt: z.string().nullable(),
  production: productionDetailSchema,
});

export type Entry = z.output<typeof entrySchema>;
export type Visit = z.output<typeof visitSchema>;
export type OwnEntry = z.output<typeof ownEntrySchema>;
export type WatchlistItem = z.output<typeof watchlistItemSchema>;
export type DiaryWriteResult = z.output<typeof diaryWriteResultSchema>;
