import type {tripRoutes} from '@bambalina/core/trips/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createTripHandlers(
  _context: ServerContext,
): Handlers<typeof tripRoutes> {
  return {};
}
