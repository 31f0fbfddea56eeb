import {z} from 'zod';
import type {RouteTable} from '../api/route';
import {historyOptionsSchema} from './options';
import {historyPreviewSchema} from './preview';

// The server stores no upload: each route takes the file and the corrections.
const historyUpload = {
  method: 'POST',
  access: 'user',
  upload: true,
  options: historyOptionsSchema,
} as const;

const csvResponse = {
  response: z.string(),
  responseContentType: 'text/csv; charset=utf-8',
};

const importResultSchema = z.object({
  newEntryCount: z.int(),
  newVisitCount: z.int().describe('Includes the visits of the new entries'),
  leftOutRowCount: z.int(),
});

export type HistoryImportResult = z.output<typeof importResultSchema>;

export const historyRoutes = {
  previewHistory: {
    ...historyUpload,
    path: '/me/history/preview',
    summary: 'Matches the rows of a CSV or .xlsx history, and writes nothing',
    response: historyPreviewSchema,
  },
  importHistory: {
    ...historyUpload,
    path: '/me/history',
    summary: 'Adds the matched rows of a history to the caller’s diary',
    response: importResultSchema,
  },
  exportLeftOutRows: {
    ...historyUpload,
    ...csvResponse,
    path: '/me/history/left-out',
    summary: 'Returns the rows that an import leaves out, as a history file',
  },
  exportHistory: {
    ...csvResponse,
    method: 'GET',
    path: '/me/history',
    access: 'user',
    summary: 'Returns the caller’s diary as a history file, a row per visit',
  },
} as const satisfies RouteTable;
