import {hasKnownType} from '@bambalina/core/notifications/notification';
import {MINUTE_MS} from '@bambalina/core/time/durations';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {viewerKeys} from '../services/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';
import {useUserId} from './useSession';

// Under the social prefix, since a block or an edited review changes the list.
const notificationKeys = {
  all: (userId: string | null) => [
    ...viewerKeys.social(userId),
    'notifications',
  ],
  list: (userId: string | null) => [...notificationKeys.all(userId), 'list'],
  unreadCount: (userId: string | null) => [
    ...notificationKeys.all(userId),
    'unreadCount',
  ],
};

export function useNotifications() {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: notificationKeys.list(useUserId()),
    async fetchPage(cursor) {
      const page = await api.call('listNotifications', {query: {cursor}});
      return {...page, items: page.items.filter(hasKnownType)};
    },
  });
}

export function useUnreadCount(): number {
  const {api} = useServices();
  const userId = useUserId();
  const {data} = useQuery({
    queryKey: notificationKeys.unreadCount(userId),
    queryFn: () => api.call('countUnreadNotifications', {}),
    enabled: userId !== null,
  });
  return data?.unreadCount ?? 0;
}

function useRefreshNotifications(): () => Promise<void> {
  const {queryClient} = useServices();
  const userId = useUserId();
  return useCallback(
    () =>
      queryClient.invalidateQueries({queryKey: notificationKeys.all(userId)}),
    [queryClient, userId],
  );
}

/** Without an `id`, the mutation marks every notification. */
export function useMarkNotificationsRead() {
  const {api} = useServices();
  const refreshNotifications = useRefreshNotifications();
  return useMutation({
    mutationFn: (body: {id?: string}) =>
      api.call('markNotificationsRead', {body}),
    onSuccess: refreshNotifications,
  });
}

/** Keeps the badge and the list current without pushes, while the app is in view. */
export function useNotificationPolling(): void {
  const refreshNotifications = useRefreshNotifications();
  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') {
        void refreshNotifications();
      }
    }, MINUTE_MS);
    return () => clearInterval(timer);
  }, [refreshNotifications]);
}
