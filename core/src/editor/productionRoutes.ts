import {createPageSchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  type RouteTable,
} from '../api/route';
import {productionEditSchema, productionFieldsSchema} from './fields';
import {
  dryRunQuerySchema,
  productionQuerySchema,
  removalsSchema,
} from './queries';
import {catalogueSummarySchema, productionRecordSchema} from './records';

export const productionRoutes = {
  getCatalogueSummary: {
    method: 'GET',
    path: '/editor/summary',
    access: 'editor',
    summary: 'Counts the records, and the productions that need attention',
    response: catalogueSummarySchema,
  },
  listProductionRecords: {
    method: 'GET',
    path: '/editor/productions',
    access: 'editor',
    summary: 'Lists productions by title, current before closed',
    query: productionQuerySchema,
    response: createPageSchema(productionRecordSchema),
  },
  createProduction: {
    method: 'POST',
    path: '/editor/productions',
    access: 'editor',
    summary: 'Creates a production',
    body: productionFieldsSchema,
    response: productionRecordSchema,
  },
  getProductionRecord: {
    method: 'GET',
    path: '/editor/productions/:id',
    access: 'editor',
    summary: 'Returns a production with its revision',
    params: idParamsSchema,
    response: productionRecordSchema,
  },
  updateProduction: {
    method: 'PATCH',
    path: '/editor/productions/:id',
    access: 'editor',
    summary:
      'Changes the fields that are sent, and removes performances outside the run',
    params: idParamsSchema,
    query: dryRunQuerySchema,
    body: productionEditSchema,
    response: productionRecordSchema.extend(removalsSchema.shape),
  },
  deleteProduction: {
    method: 'DELETE',
    path: '/editor/productions/:id',
    access: 'editor',
    summary: 'Deletes a production that nobody has logged or saved',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteTable;
