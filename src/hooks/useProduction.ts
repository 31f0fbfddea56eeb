import {MARKETS} from '@bambalina/core/catalogue/markets';
import {
  hasDetail,
  type Card,
  type ProductionDetail,
} from '@bambalina/core/catalogue/production';
import {useQuery, type QueryClient} from '@tanstack/react-query';
import {catalogueKeys} from '../services/queryKeys';
import {useDiaryItem} from './useDiary';
import {useServices} from './useServices';

function findListedCard(
  queryClient: QueryClient,
  productionId: string,
): Card | undefined {
  return MARKETS.flatMap(
    market =>
      queryClient.getQueryData<{items: Card[]}>(catalogueKeys.listing(market))
        ?.items ?? [],
  ).find(({id}) => id === productionId);
}

/**
 * `data` is the best that the phone holds: the detail, or else a card from the
 * diary or a listing, so a screen can draw at once and work offline.
 */
export function useProduction(productionId: string) {
  const {api, persisters, queryClient} = useServices();
  const diaryItem = useDiaryItem(productionId);
  const query = useQuery<ProductionDetail>({
    queryKey: catalogueKeys.production(productionId),
    queryFn: () => api.call('getProduction', {params: {id: productionId}}),
    persister: persisters.recent.persisterFn,
    staleTime: 0,
  });
  const data =
    query.data ??
    diaryItem?.production ??
    findListedCard(queryClient, productionId);
  return {
    data,
    detail: data && hasDetail(data) ? data : undefined,
    error: query.error,
    refetch: query.refetch,
  };
}
