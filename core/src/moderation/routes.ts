import type {RouteTable} from '../api/route';

export const moderationRoutes = {} as const satisfies RouteTable;
