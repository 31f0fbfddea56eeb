import type {notificationRoutes} from '@bambalina/core/notifications/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createNotificationHandlers(
  _context: ServerContext,
): Handlers<typeof notificationRoutes> {
  return {};
}
