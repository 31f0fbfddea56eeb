import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {catalogueKeys} from '../services/queryKeys';
import {useServices} from './useServices';

export function useCatalogueSearch(query: string) {
  const {api} = useServices();
  return useQuery({
    queryKey: catalogueKeys.search(query),
    queryFn: ({signal}) =>
      api.call('searchCatalogue', {query: {q: query}, signal}),
    placeholderData: keepPreviousData,
  });
}
