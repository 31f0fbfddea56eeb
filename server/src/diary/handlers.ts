import type {diaryRoutes} from '@bambalina/core/diary/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {listOwnEntries, listWatchlist} from './ownLists';
import {replaceTopFive} from './topFive';
import {getVisitProductionId, writeDiary} from './writeDiary';

export function createDiaryHandlers(
  context: ServerContext,
): Handlers<typeof diaryRoutes> {
  return {
    saveEntry: ({user, params: {productionId}, body}) =>
      writeDiary(context, user, {
        productionId,
        change: {kind: 'saveEntry', fields: body},
        time: body,
      }),
    removeEntry: ({user, params: {productionId}, query}) =>
      writeDiary(context, user, {
        productionId,
        change: {kind: 'removeEntry'},
        time: query,
      }),
    saveVisit: ({user, params, body}) =>
      writeDiary(context, user, {
        productionId: body.productionId,
        change: {kind: 'saveVisit', visitId: params.id, fields: body},
        time: body,
      }),
    removeVisit: async ({user, params, query}) =>
      writeDiary(context, user, {
        productionId:
          query.productionId ??
          (await getVisitProductionId(context.db, user.id, params.id)),
        change: {kind: 'removeVisit', visitId: params.id},
        time: query,
      }),
    addToWatchlist: ({user, params: {productionId}, body}) =>
      writeDiary(context, user, {
        productionId,
        change: {kind: 'addToWatchlist'},
        time: body,
      }),
    removeFromWatchlist: ({user, params: {productionId}, query}) =>
      writeDiary(context, user, {
        productionId,
        change: {kind: 'removeFromWatchlist'},
        time: query,
      }),
    listOwnEntries: ({user, query}) => listOwnEntries(context, user, query),
    listWatchlist: ({user, query}) => listWatchlist(context, user.id, query),
    replaceTopFive: async ({user, body}) => ({
      topFive: await replaceTopFive(context, user.id, body.productionIds),
    }),
  };
}
