import type {imageRoutes} from '@bambalina/core/images/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createImageHandlers(
  _context: ServerContext,
): Handlers<typeof imageRoutes> {
  return {};
}
