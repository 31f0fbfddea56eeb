import {createPageSchema} from '../api/pagination';
import {idParamsSchema, type RouteTable} from '../api/route';
import {idSchema} from '../validation/scalars';
import {scheduleEditSchema, scheduleFieldsSchema} from './fields';
import {
  dryRunQuerySchema,
  performanceQuerySchema,
  removalsSchema,
} from './queries';
import {scheduleRecordSchema} from './records';

export const scheduleRoutes = {
  listScheduleRecords: {
    method: 'GET',
    path: '/editor/schedules',
    access: 'editor',
    summary: 'Lists weekly repeats by first date',
    query: performanceQuerySchema,
    response: createPageSchema(scheduleRecordSchema),
  },
  createSchedule: {
    method: 'POST',
    path: '/editor/schedules',
    access: 'editor',
    summary: 'Creates a weekly repeat and its performances',
    body: scheduleFieldsSchema.extend({productionId: idSchema}),
    response: scheduleRecordSchema,
  },
  getScheduleRecord: {
    method: 'GET',
    path: '/editor/schedules/:id',
    access: 'editor',
    summary: 'Returns a weekly repeat with its revision',
    params: idParamsSchema,
    response: scheduleRecordSchema,
  },
  updateSchedule: {
    method: 'PATCH',
    path: '/editor/schedules/:id',
    access: 'editor',
    summary:
      'Changes a weekly repeat, or splits it at effectiveFrom and returns the later part',
    params: idParamsSchema,
    query: dryRunQuerySchema,
    body: scheduleEditSchema,
    response: scheduleRecordSchema.extend(removalsSchema.shape),
  },
  deleteSchedule: {
    method: 'DELETE',
    path: '/editor/schedules/:id',
    access: 'editor',
    summary: 'Deletes a weekly repeat and its future performances',
    params: idParamsSchema,
    query: dryRunQuerySchema,
    response: removalsSchema,
  },
} as const satisfies RouteTable;
