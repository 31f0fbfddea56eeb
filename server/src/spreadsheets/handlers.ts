import type {spreadsheetRoutes} from '@bambalina/core/spreadsheets/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createSpreadsheetHandlers(
  _context: ServerContext,
): Handlers<typeof spreadsheetRoutes> {
  return {};
}
