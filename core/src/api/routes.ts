import type {z} from 'zod';
import {passkeyRoutes} from '../accounts/passkeyRoutes';
import {accountRoutes} from '../accounts/routes';
import {catalogueRoutes} from '../catalogue/routes';
import {diaryRoutes} from '../diary/routes';
import {editorRoutes} from '../editor/routes';
import {healthRoutes} from '../health/routes';
import {historyRoutes} from '../history/routes';
import {imageRoutes} from '../images/routes';
import {moderationRoutes} from '../moderation/routes';
import {notificationRoutes} from '../notifications/routes';
import {socialRoutes} from '../social/routes';
import {spreadsheetRoutes} from '../spreadsheets/routes';
import {tripRoutes} from '../trips/routes';

/** The server's handlers, the app's client and OpenAPI all derive from this. */
export const routes = {
  ...healthRoutes,
  ...catalogueRoutes,
  ...accountRoutes,
  ...passkeyRoutes,
  ...diaryRoutes,
  ...historyRoutes,
  ...socialRoutes,
  ...notificationRoutes,
  ...moderationRoutes,
  ...imageRoutes,
  ...editorRoutes,
  ...spreadsheetRoutes,
  ...tripRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteResponse<Name extends RouteName> = z.output<
  Routes[Name]['response']
>;
