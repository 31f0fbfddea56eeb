import {useMutation} from '@tanstack/react-query';
import {socialKeys, viewerKeys} from '../services/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';
import {useUserId} from './useSession';

export function useBlockedUsers() {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: [...viewerKeys.social(useUserId()), 'blockedUsers'],
    fetchPage: cursor => api.call('listBlockedUsers', {query: {cursor}}),
  });
}

/** The mutation takes true to block and false to unblock. */
export function useSetBlocked(userId: string) {
  const {api, queryClient, persisters} = useServices();
  const viewerId = useUserId();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      api.call(isBlocked ? 'blockUser' : 'unblockUser', {params: {userId}}),
    async onSuccess() {
      // Cached lists would show the blocked user's reviews until they refetch.
      const queryKey = socialKeys.entries(viewerId);
      queryClient.removeQueries({queryKey, type: 'inactive'});
      await persisters.recent.removeQueries({queryKey});
      await queryClient.invalidateQueries({
        queryKey: viewerKeys.root(viewerId),
      });
    },
  });
}
