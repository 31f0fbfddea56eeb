import type {CaseStatus, Decision} from '@bambalina/core/moderation/report';
import {viewerKeys} from '../services/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';
import {useUserId} from './useSession';

export function useModerationCases(status: CaseStatus) {
  const {api} = useServices();
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...viewerKeys.social(userId), 'moderationCases', status],
    fetchPage: cursor =>
      api.call('listModerationCases', {query: {status, cursor}}),
  });
}

export function useSuspendedUsers() {
  const {api} = useServices();
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...viewerKeys.social(userId), 'suspendedUsers'],
    fetchPage: cursor => api.call('listSuspendedUsers', {query: {cursor}}),
  });
}

/** Each action can hide or show reviews, so each reloads the lists that hold them. */
export function useModerationActions() {
  const {api, queryClient} = useServices();
  const userId = useUserId();

  function refreshReviews(): Promise<void> {
    return queryClient.invalidateQueries({queryKey: viewerKeys.social(userId)});
  }

  return {
    async reportReview(id: string, reason: string): Promise<void> {
      await api.call('reportReview', {params: {id}, body: {reason}});
      void refreshReviews();
    },
    async decideCase(id: string, status: Decision): Promise<void> {
      await api.call('decideModerationCase', {params: {id}, body: {status}});
      await refreshReviews();
    },
    async suspendUser(id: string): Promise<void> {
      await api.call('suspendUser', {params: {userId: id}});
      await refreshReviews();
    },
    async liftSuspension(id: string): Promise<void> {
      await api.call('liftSuspension', {params: {userId: id}});
      await refreshReviews();
    },
  };
}
