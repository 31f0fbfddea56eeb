import {idParamsSchema, type RouteTable} from '../api/route';
import {productionDetailSchema} from './production';

export const catalogueRoutes = {
  getProduction: {
    method: 'GET',
    path: '/productions/:id',
    access: 'public',
    summary: 'Returns a production with its work, credits and rating totals',
    params: idParamsSchema,
    response: productionDetailSchema,
  },
} as const satisfies RouteTable;
