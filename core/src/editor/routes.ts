import type {RouteTable} from '../api/route';
import {performanceRoutes} from './performanceRoutes';
import {productionRoutes} from './productionRoutes';
import {scheduleRoutes} from './scheduleRoutes';
import {venueRoutes} from './venueRoutes';
import {workRoutes} from './workRoutes';

export const editorRoutes = {
  ...venueRoutes,
  ...workRoutes,
  ...productionRoutes,
  ...scheduleRoutes,
  ...performanceRoutes,
} as const satisfies RouteTable;
