import type {Profile} from '@bambalina/core/social/profile';
import {skipToken, useQuery} from '@tanstack/react-query';
import {socialKeys, viewerKeys} from '../services/queryKeys';
import {useDiary} from './useDiary';
import {useServices} from './useServices';
import {useUserId} from './useSession';

export function getProfileKey(viewerId: string | null, userId: string | null) {
  return [...socialKeys.people(viewerId), 'profile', userId] as const;
}

/** The user's own profile is stored on the phone. A null `userId` fetches nothing. */
export function useProfile(userId: string | null) {
  const {api, persisters} = useServices();
  const viewerId = useUserId();
  return useQuery<Profile>({
    queryKey: getProfileKey(viewerId, userId),
    queryFn:
      userId === null
        ? skipToken
        : () => api.call('getProfile', {params: {id: userId}}),
    persister:
      userId === viewerId ? persisters.permanent.persisterFn : undefined,
  });
}

/** Fetches nothing for a guest. */
export function useAgreement(userId: string) {
  const {api} = useServices();
  const viewerId = useUserId();
  return useQuery({
    queryKey: [...viewerKeys.social(viewerId), 'agreement', userId],
    queryFn: () => api.call('getAgreement', {params: {id: userId}}),
    enabled: viewerId !== null,
  });
}

/** The user's profile, without Top 5 entries whose removal is still queued. */
export function useOwnProfile() {
  const {data: profile, error, refetch} = useProfile(useUserId());
  const diary = useDiary();
  const data = profile && {
    ...profile,
    topFive: profile.topFive.filter(({id}) => diary.get(id)?.entry !== null),
  };
  return {data, error, refetch};
}
