import {z} from 'zod';
import {createPageSchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  type RouteTable,
} from '../api/route';
import {idSchema} from '../validation/scalars';
import {performanceEditSchema, startsAtSchema} from './fields';
import {performanceQuerySchema} from './queries';
import {performanceRecordSchema} from './records';

export const performanceRoutes = {
  listPerformanceRecords: {
    method: 'GET',
    path: '/editor/performances',
    access: 'editor',
    summary:
      'Lists future performances, cancelled ones included, earliest first',
    query: performanceQuerySchema,
    response: createPageSchema(performanceRecordSchema),
  },
  createPerformance: {
    method: 'POST',
    path: '/editor/performances',
    access: 'editor',
    summary: 'Creates a single performance within the run',
    body: z.object({productionId: idSchema, startsAt: startsAtSchema}),
    response: performanceRecordSchema,
  },
  getPerformanceRecord: {
    method: 'GET',
    path: '/editor/performances/:id',
    access: 'editor',
    summary: 'Returns a performance',
    params: idParamsSchema,
    response: performanceRecordSchema,
  },
  updatePerformance: {
    method: 'PATCH',
    path: '/editor/performances/:id',
    access: 'editor',
    summary: 'Moves, cancels or restores a performance',
    params: idParamsSchema,
    body: performanceEditSchema,
    response: performanceRecordSchema,
  },
  deletePerformance: {
    method: 'DELETE',
    path: '/editor/performances/:id',
    access: 'editor',
    summary: 'Deletes a single performance, or cancels one of a weekly repeat',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteTable;
