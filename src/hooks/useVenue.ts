import type {VenueDetail} from '@bambalina/core/catalogue/venue';
import {useQuery} from '@tanstack/react-query';
import {catalogueKeys} from '../services/queryKeys';
import {useServices} from './useServices';

export function useVenue(venueId: string) {
  const {api, persisters} = useServices();
  return useQuery<VenueDetail>({
    queryKey: catalogueKeys.venue(venueId),
    queryFn: () => api.call('getVenue', {params: {id: venueId}}),
    persister: persisters.recent.persisterFn,
  });
}
