import type {moderationRoutes} from '@bambalina/core/moderation/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createModerationHandlers(
  _context: ServerContext,
): Handlers<typeof moderationRoutes> {
  return {};
}
