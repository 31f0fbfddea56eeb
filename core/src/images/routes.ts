import type {RouteTable} from '../api/route';

export const imageRoutes = {} as const satisfies RouteTable;
