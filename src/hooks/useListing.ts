import type {Listing} from '@bambalina/core/catalogue/listing';
import type {Market} from '@bambalina/core/catalogue/markets';
import {useQuery} from '@tanstack/react-query';
import {fetchAllPages} from '../services/fetchAllPages';
import {catalogueKeys} from '../services/queryKeys';
import {useServices} from './useServices';

/** The whole market, kept on the phone so that filters need no request. */
export function useListing(market: Market) {
  const {api, persisters} = useServices();
  return useQuery<Listing>({
    queryKey: catalogueKeys.listing(market),
    queryFn: () =>
      fetchAllPages(page => api.call('getListing', {query: {market, ...page}})),
    persister: persisters.permanent.persisterFn,
    gcTime: Infinity,
  });
}
