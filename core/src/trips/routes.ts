import type {RouteTable} from '../api/route';

export const tripRoutes = {} as const satisfies RouteTable;
