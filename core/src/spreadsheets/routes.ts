import type {RouteTable} from '../api/route';

export const spreadsheetRoutes = {} as const satisfies RouteTable;
