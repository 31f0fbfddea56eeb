import {z} from 'zod';
import {idParamsSchema, type RouteTable} from '../api/route';
import {idSchema} from '../validation/scalars';
import {tripShowSchema} from './trip';
import {tripRangeSchema} from './tripRange';

/** Keeps a list of ids within the size limit of a JSON body. */
export const MAX_ID_COUNT = 1000;

const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8';

const idsSchema = z.array(idSchema).max(MAX_ID_COUNT);

export const tripRoutes = {
  listTripShows: {
    method: 'POST',
    path: '/trips/performances',
    access: 'user',
    summary:
      'Lists the performances of the given productions, from 05:00 on the first day to 05:00 after the last. Stores nothing',
    body: tripRangeSchema.safeExtend({productionIds: idsSchema}),
    response: z.object({items: z.array(tripShowSchema)}),
  },
  getTripCalendar: {
    method: 'POST',
    path: '/trips/calendar',
    access: 'user',
    summary: 'Returns the given performances as an iCalendar file',
    body: z.object({performanceIds: idsSchema.min(1)}),
    response: z.string(),
    responseContentType: CALENDAR_CONTENT_TYPE,
  },
  getPerformanceCalendar: {
    method: 'GET',
    path: '/performances/:id/calendar',
    access: 'public',
    summary: 'Returns one performance as an iCalendar file',
    params: idParamsSchema,
    response: z.string(),
    responseContentType: CALENDAR_CONTENT_TYPE,
  },
} as const satisfies RouteTable;
