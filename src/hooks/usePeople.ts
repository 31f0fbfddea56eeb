import {socialKeys} from '../services/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';
import {useUserId} from './useSession';

export function usePeopleSearch(q: string) {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: [...socialKeys.peopleLists(useUserId()), 'search', q],
    fetchPage: cursor => api.call('searchPeople', {query: {q, cursor}}),
    keepsPreviousItems: true,
  });
}

export function useFollowList(userId: string, list: 'followers' | 'following') {
  const {api} = useServices();
  const routeName = list === 'followers' ? 'listFollowers' : 'listFollowing';
  return usePagedQuery({
    queryKey: [...socialKeys.peopleLists(useUserId()), list, userId],
    fetchPage: cursor =>
      api.call(routeName, {params: {id: userId}, query: {cursor}}),
  });
}
