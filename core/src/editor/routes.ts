import type {RouteTable} from '../api/route';

export const editorRoutes = {} as const satisfies RouteTable;
