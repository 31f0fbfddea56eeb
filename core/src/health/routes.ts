import {z} from 'zod';
import type {RouteTable} from '../api/route';

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Returns 200 and the server time while the database responds',
    response: z.object({status: z.literal('ok'), time: z.iso.datetime()}),
  },
} as const satisfies RouteTable;
