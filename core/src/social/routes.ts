import type {RouteTable} from '../api/route';

export const socialRoutes = {} as const satisfies RouteTable;
