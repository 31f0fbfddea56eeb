import {z} from 'zod';
import {createPageSchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  type RouteTable,
} from '../api/route';
import {marketSchema} from '../catalogue/markets';
import {venueEditSchema, venueFieldsSchema} from './fields';
import {venueQuerySchema} from './queries';
import {venueRecordSchema} from './records';

export const venueRoutes = {
  listVenueRecords: {
    method: 'GET',
    path: '/editor/venues',
    access: 'editor',
    summary: 'Lists venues by name',
    query: venueQuerySchema,
    response: createPageSchema(venueRecordSchema),
  },
  createVenue: {
    method: 'POST',
    path: '/editor/venues',
    access: 'editor',
    summary: 'Creates a venue',
    body: venueFieldsSchema,
    response: venueRecordSchema,
  },
  getVenueRecord: {
    method: 'GET',
    path: '/editor/venues/:id',
    access: 'editor',
    summary: 'Returns a venue with its revision',
    params: idParamsSchema,
    response: venueRecordSchema,
  },
  updateVenue: {
    method: 'PATCH',
    path: '/editor/venues/:id',
    access: 'editor',
    summary: 'Changes the fields that are sent; a new market keeps local times',
    params: idParamsSchema,
    body: venueEditSchema,
    response: venueRecordSchema,
  },
  deleteVenue: {
    method: 'DELETE',
    path: '/editor/venues/:id',
    access: 'editor',
    summary: 'Deletes a venue that has no productions',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listAreas: {
    method: 'GET',
    path: '/editor/areas',
    access: 'editor',
    summary: 'Lists the areas of a market, most venues first',
    query: z.object({market: marketSchema}),
    response: z.object({items: z.array(z.string())}),
  },
} as const satisfies RouteTable;
