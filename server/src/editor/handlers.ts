import type {editorRoutes} from '@bambalina/core/editor/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {createSummaryCache} from './catalogueSummary';
import {getPerformance, listPerformances} from './readPerformances';
import {getProduction, listProductions} from './readProductions';
import {getSchedule, listSchedules} from './readSchedules';
import {getVenue, listAreas, listVenues} from './readVenues';
import {getWork, listWorks} from './readWorks';
import {
  createPerformance,
  deletePerformance,
  updatePerformance,
} from './writePerformances';
import {
  createProduction,
  deleteProduction,
  updateProduction,
} from './writeProductions';
import {createSchedule, deleteSchedule, updateSchedule} from './writeSchedules';
import {createVenue, deleteVenue, updateVenue} from './writeVenues';
import {createWork, deleteWork, updateWork} from './writeWorks';

export function createEditorHandlers(
  context: ServerContext,
): Handlers<typeof editorRoutes> {
  const {db, clock} = context;
  const summaryCache = createSummaryCache(context);
  return {
    listVenueRecords: ({query}) => listVenues(db, query),
    createVenue: ({body}) => createVenue(db, body),
    getVenueRecord: ({params}) => getVenue(db, params.id),
    updateVenue: ({params, body}) => updateVenue(context, params.id, body),
    async deleteVenue({params}) {
      await deleteVenue(db, params.id);
      return {};
    },
    listAreas: async ({query}) => ({items: await listAreas(db, query.market)}),

    listWorkRecords: ({query}) => listWorks(db, query),
    createWork: ({body}) => createWork(db, body),
    getWorkRecord: ({params}) => getWork(db, params.id),
    updateWork: ({params, body}) => updateWork(db, params.id, body),
    async deleteWork({params}) {
      await deleteWork(db, params.id);
      return {};
    },

    getCatalogueSummary: () => summaryCache.getSummary(),
    listProductionRecords: ({query}) => listProductions(db, query, clock.now()),
    createProduction: ({body}) => createProduction(context, body),
    getProductionRecord: ({params}) =>
      getProduction(db, params.id, clock.now()),
    updateProduction: ({params, body, query}) =>
      updateProduction(context, params.id, body, query),
    async deleteProduction({params}) {
      await deleteProduction(db, params.id);
      return {};
    },

    listScheduleRecords: ({query}) => listSchedules(db, query),
    createSchedule: ({body}) => createSchedule(context, body),
    getScheduleRecord: ({params}) => getSchedule(db, params.id),
    updateSchedule: ({params, body, query}) =>
      updateSchedule(context, params.id, body, query),
    deleteSchedule: ({params, query}) =>
      deleteSchedule(context, params.id, query),

    listPerformanceRecords: ({query}) =>
      listPerformances(db, query, clock.now()),
    createPerformance: ({body}) => createPerformance(db, body),
    getPerformanceRecord: ({params}) => getPerformance(db, params.id),
    updatePerformance: ({params, body}) =>
      updatePerformance(context, params.id, body),
    async deletePerformance({params}) {
      await deletePerformance(db, params.id);
      return {};
    },
  };
}
