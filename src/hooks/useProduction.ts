import {
  hasDetail,
  type ProductionDetail,
} from '@bambalina/core/catalogue/production';
import {getMonth} from '@bambalina/core/time/month';
import {queryOptions, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {ApiClient} from '../services/apiClient';
import {findCachedCard} from '../services/cachedCards';
import {catalogueKeys} from '../services/queryKeys';
import {useDiarySelector} from './useDiary';
import {useServices} from './useServices';

/**
 * `data` is the best that the phone holds: the detail, or else a card from the
 * diary or another query, so a screen can draw at once and work offline.
 */
export function useProduction(productionId: string) {
  const {api, persisters, queryClient} = useServices();
  const {
    data: fetchedDetail,
    error,
    refetch,
  } = useQuery<ProductionDetail>({
    queryKey: catalogueKeys.production(productionId),
    queryFn: () => api.call('getProduction', {params: {id: productionId}}),
    persister: persisters.recent.persisterFn,
    staleTime: 0,
  });
  const diaryCard = useDiarySelector(diary =>
    fetchedDetail ? undefined : diary.get(productionId)?.production,
  );
  return useMemo(() => {
    const cached = fetchedDetail
      ? undefined
      : findCachedCard(queryClient, productionId);
    const data = fetchedDetail ?? diaryCard ?? cached?.card;
    const detail = data && hasDetail(data) ? data : undefined;
    const upcoming = detail
      ? {startTimes: detail.upcomingStartTimes, utcOffsets: detail.utcOffsets}
      : cached?.upcoming;
    return {data, detail, upcoming, error, refetch};
  }, [fetchedDetail, diaryCard, queryClient, productionId, error, refetch]);
}

export type ProductionQuery = ReturnType<typeof useProduction>;

function getMonthPerformancesOptions(
  api: ApiClient,
  productionId: string,
  month: string,
) {
  return queryOptions({
    queryKey: catalogueKeys.performances(productionId, month),
    queryFn: () =>
      api.call('listMonthPerformances', {
        params: {id: productionId},
        query: {month},
      }),
  });
}

export function useMonthStartTimes(productionId: string, month: string) {
  const {api} = useServices();
  return useQuery({
    ...getMonthPerformancesOptions(api, productionId, month),
    select: ({items}) => items.map(({startsAt}) => startsAt),
  });
}

export function usePerformanceId(productionId: string, startTime: string) {
  const {api} = useServices();
  return useQuery({
    ...getMonthPerformancesOptions(api, productionId, getMonth(startTime)),
    select: ({items}) => items.find(({startsAt}) => startsAt === startTime)?.id,
    refetchOnMount: false,
  }).data;
}

export function useOtherVersions(productionId: string) {
  const {api} = useServices();
  return useQuery({
    queryKey: catalogueKeys.versions(productionId),
    queryFn: () => api.call('listOtherVersions', {params: {id: productionId}}),
    select: ({items}) => items,
  });
}
