import type {notificationRoutes} from '@bambalina/core/notifications/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './notificationList';
import {removePushToken, savePushToken} from './pushTokens';

export function createNotificationHandlers(
  context: ServerContext,
): Handlers<typeof notificationRoutes> {
  return {
    listNotifications: ({user, query}) =>
      listNotifications(context, user, query),
    countUnreadNotifications: ({user}) =>
      countUnreadNotifications(context.db, user.id),
    async markNotificationsRead({user, body}) {
      await markNotificationsRead(context.db, user.id, body.id);
      return {};
    },
    async savePushToken({user, session, body}) {
      const owner = {userId: user.id, sessionTokenHash: session.tokenHash};
      await savePushToken(context, owner, body);
      return {};
    },
    async removePushToken({session}) {
      await removePushToken(context.db, session.tokenHash);
      return {};
    },
  };
}
