import type {Page} from '@bambalina/core/api/pagination';
import type {RouteName} from '@bambalina/core/api/routes';
import type {Market} from '@bambalina/core/catalogue/markets';
import {skipToken, useQuery} from '@tanstack/react-query';
import type {ApiClient, RouteInput} from '../../services/apiClient';
import {viewerKeys} from '../../services/queryKeys';
import {usePagedQuery} from '../usePagedQuery';
import {useServices} from '../useServices';
import {useUserId} from '../useSession';

function useEditorKey(name: string, input: unknown) {
  return [...viewerKeys.root(useUserId()), 'editor', name, input];
}

/** A null `input` disables the query. */
function useEditorQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name> | null,
) {
  const {api} = useServices();
  return useQuery({
    queryKey: useEditorKey(name, input),
    queryFn: input ? () => api.call(name, input) : skipToken,
    // A form that opened on a cached record would start from an old revision.
    gcTime: 0,
    staleTime: 0,
  });
}

/** Null `filters` disable the query. */
function useEditorList<Item>(
  name: string,
  filters: object | null,
  fetchPage: (
    api: ApiClient,
    cursor: string | undefined,
  ) => Promise<Page<Item>>,
) {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: useEditorKey(name, filters),
    fetchPage: cursor => fetchPage(api, cursor),
    enabled: filters !== null,
    keepsPreviousItems: filters !== null,
  });
}

export function useCatalogueSummary() {
  return useEditorQuery('getCatalogueSummary', {});
}

export function useAreas(market: Market) {
  return useEditorQuery('listAreas', {query: {market}});
}

export function useVenueRecord(id: string | undefined) {
  return useEditorQuery('getVenueRecord', id ? {params: {id}} : null);
}

export function useWorkRecord(id: string | undefined) {
  return useEditorQuery('getWorkRecord', id ? {params: {id}} : null);
}

export function useProductionRecord(id: string | undefined) {
  return useEditorQuery('getProductionRecord', id ? {params: {id}} : null);
}

export function useScheduleRecord(id: string) {
  return useEditorQuery('getScheduleRecord', {params: {id}});
}

export function usePerformanceRecord(id: string) {
  return useEditorQuery('getPerformanceRecord', {params: {id}});
}

export function useScheduleRecords(productionId: string) {
  return useEditorQuery('listScheduleRecords', {
    query: {productionId, limit: 100},
  });
}

export function useVenueRecords(
  filters: RouteInput<'listVenueRecords'>['query'] | null,
) {
  return useEditorList('venues', filters, (api, cursor) =>
    api.call('listVenueRecords', {query: {...filters, cursor}}),
  );
}

export function useWorkRecords(
  filters: RouteInput<'listWorkRecords'>['query'] | null,
) {
  return useEditorList('works', filters, (api, cursor) =>
    api.call('listWorkRecords', {query: {...filters, cursor}}),
  );
}

export function useProductionRecords(
  filters: RouteInput<'listProductionRecords'>['query'] | null,
) {
  return useEditorList('productions', filters, (api, cursor) =>
    api.call('listProductionRecords', {query: {...filters, cursor}}),
  );
}

export function usePerformanceRecords(productionId: string) {
  return useEditorList('performances', {productionId}, (api, cursor) =>
    api.call('listPerformanceRecords', {query: {productionId, cursor}}),
  );
}
