import type {tripRoutes} from '@bambalina/core/trips/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {buildCalendarFile} from './calendarFile';
import {listTripShows} from './tripShows';

export function createTripHandlers(
  context: ServerContext,
): Handlers<typeof tripRoutes> {
  return {
    listTripShows: async ({body: {productionIds, ...range}}) => ({
      items: await listTripShows(context, range, productionIds),
    }),

    getTripCalendar: ({body, language}) =>
      buildCalendarFile(context, body.performanceIds, language),

    getPerformanceCalendar: ({params, language}) =>
      buildCalendarFile(context, [params.id], language),
  };
}
