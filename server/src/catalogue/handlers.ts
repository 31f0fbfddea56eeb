import type {catalogueRoutes} from '@bambalina/core/catalogue/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {getProductionDetail} from './productionDetail';

export function createCatalogueHandlers({
  db,
  clock,
}: ServerContext): Handlers<typeof catalogueRoutes> {
  return {
    getProduction: ({params}) =>
      getProductionDetail(db, params.id, clock.now()),
  };
}
