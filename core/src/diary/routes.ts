import {z} from 'zod';
import {bulkPageQuerySchema, createPageSchema} from '../api/pagination';
import {idParamsSchema, type RouteTable} from '../api/route';
import {cardSchema} from '../catalogue/production';
import {idSchema, instantSchema} from '../validation/scalars';
import {
  diaryWriteResultSchema,
  ownEntrySchema,
  watchlistItemSchema,
} from './entry';
import {entryFieldsSchema, visitFieldsSchema} from './fields';
import {topFiveIdsSchema} from './topFive';

const productionParamsSchema = z.object({productionId: idSchema});

const writeTimeSchema = z.object({
  changedAt: instantSchema
    .optional()
    .describe('When the user acted; defaults to now'),
  timezone: z
    .string()
    .max(64)
    .optional()
    .describe('The user’s IANA time zone; defaults to the venue’s'),
});

export type WriteTime = z.output<typeof writeTimeSchema>;

export const diaryRoutes = {
  saveEntry: {
    method: 'PUT',
    path: '/log/:productionId',
    access: 'user',
    summary: 'Creates a log entry, or changes the fields that are sent',
    params: productionParamsSchema,
    body: writeTimeSchema.extend(entryFieldsSchema.shape),
    response: diaryWriteResultSchema,
  },
  removeEntry: {
    method: 'DELETE',
    path: '/log/:productionId',
    access: 'user',
    summary: 'Removes a log entry with its visits and Top 5 position',
    params: productionParamsSchema,
    query: writeTimeSchema,
    response: diaryWriteResultSchema,
  },
  saveVisit: {
    method: 'PUT',
    path: '/visits/:id',
    access: 'user',
    summary: 'Creates or changes a visit, under an id that the client makes',
    params: idParamsSchema,
    body: writeTimeSchema.extend({
      productionId: idSchema,
      ...visitFieldsSchema.shape,
    }),
    response: diaryWriteResultSchema,
  },
  removeVisit: {
    method: 'DELETE',
    path: '/visits/:id',
    access: 'user',
    summary: 'Removes a visit and keeps its log entry',
    params: idParamsSchema,
    query: writeTimeSchema.extend({
      productionId: idSchema
        .optional()
        .describe('With it, the removal of an unknown visit is remembered too'),
    }),
    response: diaryWriteResultSchema,
  },
  addToWatchlist: {
    method: 'PUT',
    path: '/watchlist/:productionId',
    access: 'user',
    summary: 'Adds a production to the watchlist',
    params: productionParamsSchema,
    body: writeTimeSchema,
    response: diaryWriteResultSchema,
  },
  removeFromWatchlist: {
    method: 'DELETE',
    path: '/watchlist/:productionId',
    access: 'user',
    summary: 'Removes a production from the watchlist',
    params: productionParamsSchema,
    query: writeTimeSchema,
    response: diaryWriteResultSchema,
  },
  listOwnEntries: {
    method: 'GET',
    path: '/me/log',
    access: 'user',
    summary:
      'Lists the caller’s log entries with their visits, latest seen first',
    query: bulkPageQuerySchema,
    response: createPageSchema(ownEntrySchema),
  },
  listWatchlist: {
    method: 'GET',
    path: '/me/watchlist',
    access: 'user',
    summary: 'Lists the caller’s watchlist, latest added first',
    query: bulkPageQuerySchema,
    response: createPageSchema(watchlistItemSchema),
  },
  replaceTopFive: {
    method: 'PUT',
    path: '/me/top-five',
    access: 'user',
    summary: 'Replaces the caller’s Top 5',
    body: z.object({productionIds: topFiveIdsSchema}),
    response: z.object({topFive: z.array(cardSchema)}),
  },
} as const satisfies RouteTable;
