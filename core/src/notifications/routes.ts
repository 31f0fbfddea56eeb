import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {emptyResponseSchema, type RouteTable} from '../api/route';
import {idSchema} from '../validation/scalars';
import {createTextSchema} from '../validation/text';
import {notificationSchema} from './notification';

const MAX_PUSH_TOKEN_LENGTH = 512;
const MAX_PLATFORM_LENGTH = 20;

const unreadCountSchema = z.object({unreadCount: z.number()});

const pushTokenSchema = z.object({
  token: createTextSchema(MAX_PUSH_TOKEN_LENGTH),
  platform: createTextSchema(MAX_PLATFORM_LENGTH),
});

export type PushToken = z.output<typeof pushTokenSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'Lists the caller’s follow and like events, newest first',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread-count',
    access: 'user',
    summary: 'Counts the caller’s unread notifications',
    response: unreadCountSchema,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: 'Marks one notification as read, or all of them without an id',
    body: z.object({id: idSchema.optional()}),
    response: emptyResponseSchema,
  },
  savePushToken: {
    method: 'PUT',
    path: '/me/push-token',
    access: 'user',
    summary: 'Sets the session’s push token, taking it from any other account',
    body: pushTokenSchema,
    response: emptyResponseSchema,
  },
  removePushToken: {
    method: 'DELETE',
    path: '/me/push-token',
    access: 'user',
    summary: 'Removes the session’s push token',
    response: emptyResponseSchema,
  },
} as const satisfies RouteTable;
