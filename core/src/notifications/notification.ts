import {z} from 'zod';
import {publicUserSchema} from '../accounts/user';
import {entrySchema} from '../diary/entry';

export const NOTIFICATION_TYPES = ['follow', 'like'] as const;

export const notificationSchema = z.object({
  id: z.string(),
  type: z.string().describe('follow or like; clients ignore any other type'),
  actor: publicUserSchema,
  read: z.boolean(),
  createdAt: z.string(),
  review: entrySchema
    .nullable()
    .describe('The liked entry; null for a follow, or once it is removed'),
});

export type Notification = z.output<typeof notificationSchema>;

/** A newer server may send types that an installed app cannot show. */
export function hasKnownType({type}: Pick<Notification, 'type'>): boolean {
  return NOTIFICATION_TYPES.some(knownType => knownType === type);
}
