import type {catalogueRoutes} from '@bambalina/core/catalogue/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {createListingCaches} from './listingCache';
import {buildListingResponse, selectListingPage} from './listingResponse';
import {listMonthPerformances} from './monthPerformances';
import {listOtherVersions} from './otherVersions';
import {getProductionDetail} from './productionDetail';
import {searchCatalogue} from './searchCatalogue';
import {getVenueDetail} from './venueDetail';

export function createCatalogueHandlers(
  context: ServerContext,
): Handlers<typeof catalogueRoutes> {
  const {db, clock} = context;
  const listingCaches = createListingCaches(context);
  return {
    async getListing({query, reply}) {
      const snapshot = await listingCaches[query.market].getSnapshot();
      const page = selectListingPage(snapshot, query);
      return buildListingResponse(snapshot, page, reply);
    },
    searchCatalogue: ({query}) => searchCatalogue(db, query.q, clock.now()),
    getProduction: ({params}) =>
      getProductionDetail(db, params.id, clock.now()),
    listMonthPerformances: ({params, query}) =>
      listMonthPerformances(db, params.id, query.month),
    listOtherVersions: ({params}) =>
      listOtherVersions(db, params.id, clock.now()),
    getVenue: ({params}) => getVenueDetail(db, params.id, clock.now()),
  };
}
