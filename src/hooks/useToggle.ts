import type {Entry} from '@bambalina/core/diary/entry';
import type {Person} from '@bambalina/core/social/profile';
import {matchQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {socialKeys, viewerKeys} from '../services/queryKeys';
import {updateCachedItem} from '../services/updateCachedItem';
import {useServices} from './useServices';
import {useRunSignedIn} from './useSession';
import {useToast} from './useToast';

interface ToggleOptions {
  key: string;
  serverValue: boolean;
  /** Includes the user if `serverValue` is true. */
  serverCount: number;
  sendValue: (value: boolean, viewerId: string | null) => Promise<void>;
}

/** The server's state with the user's newest tap laid over it, on every screen. */
function useToggle({key, serverValue, serverCount, sendValue}: ToggleOptions) {
  const {toggleSender, session} = useServices();
  const runSignedIn = useRunSignedIn();
  const {showError} = useToast();
  const isOn = useStore(
    toggleSender.pendingValues,
    values => values[key] ?? serverValue,
  );

  function setValue(newValue: boolean) {
    const viewerId = session.getUserId();
    toggleSender
      .setValue(key, newValue, value => sendValue(value, viewerId))
      .catch(showError);
  }

  return {
    isOn,
    count: serverCount + Number(isOn) - Number(serverValue),
    // A guest's toggles are all off, so their tap resumes as "set".
    toggle: () => runSignedIn(() => setValue(!isOn)),
  };
}

export function useLike({
  id,
  liked,
  likeCount,
}: Pick<Entry, 'id' | 'liked' | 'likeCount'>) {
  const {api, queryClient} = useServices();
  return useToggle({
    key: `like:${id}`,
    serverValue: liked,
    serverCount: likeCount,
    async sendValue(value, viewerId) {
      const state = await api.call(value ? 'likeReview' : 'unlikeReview', {
        params: {id},
      });
      await updateCachedItem(queryClient, socialKeys.entries(viewerId), {
        id,
        ...state,
      });
    },
  });
}

export function useFollow({id, followed, followerCount}: Person) {
  const {api, queryClient} = useServices();
  return useToggle({
    key: `follow:${id}`,
    serverValue: followed,
    serverCount: followerCount,
    async sendValue(value, viewerId) {
      const state = await api.call(value ? 'followUser' : 'unfollowUser', {
        params: {userId: id},
      });
      await updateCachedItem(queryClient, socialKeys.people(viewerId), {
        id,
        ...state,
      });
      // An open list of people keeps its rows, so an unfollow can be undone there.
      void queryClient.invalidateQueries({
        queryKey: viewerKeys.social(viewerId),
        predicate: query =>
          !matchQuery({queryKey: socialKeys.peopleLists(viewerId)}, query),
      });
    },
  });
}
