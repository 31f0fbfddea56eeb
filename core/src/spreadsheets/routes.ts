import {z} from 'zod';
import type {RouteTable} from '../api/route';
import {marketSchema} from '../catalogue/markets';
import {dryRunQuerySchema} from '../editor/queries';
import {dateOrderSchema} from './dateOrder';
import {importReportSchema} from './importReport';

export const spreadsheetRoutes = {
  importCatalogue: {
    method: 'POST',
    path: '/editor/imports',
    access: 'editor',
    summary:
      'Imports a CSV or .xlsx catalogue file, all or nothing. A dry run reports faults and changes',
    query: dryRunQuerySchema.extend({dateOrder: dateOrderSchema.optional()}),
    upload: true,
    response: importReportSchema,
  },
  exportCatalogue: {
    method: 'GET',
    path: '/editor/exports/:market',
    access: 'editor',
    summary:
      'Returns the venues and productions of a market as a catalogue file',
    params: z.object({market: marketSchema}),
    response: z.string(),
    responseContentType: 'text/csv; charset=utf-8',
  },
} as const satisfies RouteTable;
