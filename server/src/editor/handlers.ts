import type {editorRoutes} from '@bambalina/core/editor/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';

export function createEditorHandlers(
  _context: ServerContext,
): Handlers<typeof editorRoutes> {
  return {};
}
