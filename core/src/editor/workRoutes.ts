import {createPageSchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  type RouteTable,
} from '../api/route';
import {workEditSchema, workFieldsSchema} from './fields';
import {workQuerySchema} from './queries';
import {workRecordSchema} from './records';

export const workRoutes = {
  listWorkRecords: {
    method: 'GET',
    path: '/editor/works',
    access: 'editor',
    summary: 'Lists works by title',
    query: workQuerySchema,
    response: createPageSchema(workRecordSchema),
  },
  createWork: {
    method: 'POST',
    path: '/editor/works',
    access: 'editor',
    summary: 'Creates a work',
    body: workFieldsSchema,
    response: workRecordSchema,
  },
  getWorkRecord: {
    method: 'GET',
    path: '/editor/works/:id',
    access: 'editor',
    summary: 'Returns a work with its revision',
    params: idParamsSchema,
    response: workRecordSchema,
  },
  updateWork: {
    method: 'PATCH',
    path: '/editor/works/:id',
    access: 'editor',
    summary: 'Changes the fields that are sent',
    params: idParamsSchema,
    body: workEditSchema,
    response: workRecordSchema,
  },
  deleteWork: {
    method: 'DELETE',
    path: '/editor/works/:id',
    access: 'editor',
    summary: 'Deletes a work that has no productions',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteTable;
