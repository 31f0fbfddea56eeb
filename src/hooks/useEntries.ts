import {useQuery} from '@tanstack/react-query';
import {socialKeys, viewerKeys} from '../services/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';
import {useUserId} from './useSession';

// The production screen is not virtualized, so it loads reviews in small pages.
const REVIEW_PAGE_SIZE = 10;

export function useFeed() {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: [...socialKeys.entries(useUserId()), 'feed'],
    fetchPage: cursor => api.call('listFeed', {query: {cursor}}),
    isStored: true,
  });
}

export function useUserEntries(userId: string) {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: [...socialKeys.entries(useUserId()), 'log', userId],
    fetchPage: cursor =>
      api.call('listUserEntries', {params: {id: userId}, query: {cursor}}),
  });
}

export function useReviews(productionId: string, friendsFirst: boolean) {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: [
      ...socialKeys.entries(useUserId()),
      'reviews',
      productionId,
      {friendsFirst},
    ],
    fetchPage: cursor =>
      api.call('listReviews', {
        params: {id: productionId},
        query: {
          cursor,
          limit: REVIEW_PAGE_SIZE,
          friendsFirst: String(friendsFirst),
        },
      }),
    isStored: true,
    keepsPreviousItems: true,
  });
}

export function useReview(reviewId: string) {
  const {api} = useServices();
  return useQuery({
    queryKey: [...socialKeys.entries(useUserId()), 'review', reviewId],
    queryFn: () => api.call('getReview', {params: {id: reviewId}}),
    staleTime: 0,
  });
}

/** Fetches nothing for a guest. */
export function useFriendScores(productionId: string) {
  const {api} = useServices();
  const viewerId = useUserId();
  return usePagedQuery({
    queryKey: [...viewerKeys.social(viewerId), 'friendScores', productionId],
    fetchPage: cursor =>
      api.call('listFriendScores', {
        params: {id: productionId},
        query: {cursor},
      }),
    enabled: viewerId !== null,
  });
}
