import type {socialRoutes} from '@bambalina/core/social/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createSocialHandlers(
  _context: ServerContext,
): Handlers<typeof socialRoutes> {
  return {};
}
