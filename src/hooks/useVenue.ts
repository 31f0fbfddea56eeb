import type {VenueDetail} from '@bambalina/core/catalogue/venue';
import {useQuery} from '@tanstack/react-query';
import {findListedVenue} from '../services/cachedCards';
import {catalogueKeys} from '../services/queryKeys';
import {useServices} from './useServices';

export function useVenue(venueId: string) {
  const {api, persisters, queryClient} = useServices();
  const {data, error, refetch} = useQuery<VenueDetail>({
    queryKey: catalogueKeys.venue(venueId),
    queryFn: () => api.call('getVenue', {params: {id: venueId}}),
    persister: persisters.recent.persisterFn,
  });
  const fallback = error ? findListedVenue(queryClient, venueId) : undefined;
  return {data: data ?? fallback, error, refetch};
}
