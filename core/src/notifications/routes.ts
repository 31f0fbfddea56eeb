import type {RouteTable} from '../api/route';

export const notificationRoutes = {} as const satisfies RouteTable;
