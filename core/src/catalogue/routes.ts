import {z} from 'zod';
import {idParamsSchema, type RouteTable} from '../api/route';
import {monthSchema} from '../validation/scalars';
import {searchQuerySchema} from '../validation/text';
import {listingPageSchema} from './listing';
import {listingQuerySchema} from './listingQuery';
import {cardSchema, productionDetailSchema} from './production';
import {searchResultsSchema} from './search';
import {venueDetailSchema} from './venue';

const performanceSchema = z.object({
  id: z.string(),
  startsAt: z.string().describe('With the offset of the venue'),
  timezone: z.string(),
});

export const catalogueRoutes = {
  getListing: {
    method: 'GET',
    path: '/listings',
    access: 'public',
    summary:
      'Lists by title the productions of a market that are running or open within 60 days',
    query: listingQuerySchema,
    response: listingPageSchema,
  },
  searchCatalogue: {
    method: 'GET',
    path: '/search',
    access: 'public',
    summary: 'Searches titles, credits and venues in every market',
    query: z.object({q: searchQuerySchema}),
    response: searchResultsSchema,
  },
  getProduction: {
    method: 'GET',
    path: '/productions/:id',
    access: 'public',
    summary: 'Returns a production with its work, credits and rating totals',
    params: idParamsSchema,
    response: productionDetailSchema,
  },
  listMonthPerformances: {
    method: 'GET',
    path: '/productions/:id/performances',
    access: 'public',
    summary: 'Lists the performances in one calendar month of the venue',
    params: idParamsSchema,
    query: z.object({month: monthSchema}),
    response: z.object({items: z.array(performanceSchema)}),
  },
  listOtherVersions: {
    method: 'GET',
    path: '/productions/:id/versions',
    access: 'public',
    summary: 'Lists the other productions of the same work, newest first',
    params: idParamsSchema,
    response: z.object({items: z.array(cardSchema)}),
  },
  getVenue: {
    method: 'GET',
    path: '/venues/:id',
    access: 'public',
    summary: 'Returns a venue with its current productions',
    params: idParamsSchema,
    response: venueDetailSchema,
  },
} as const satisfies RouteTable;
