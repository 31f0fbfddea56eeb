import {LINK_SEGMENTS} from '@bambalina/core/links/linkPaths';
import type {PushGateway} from '@bambalina/core/notifications/PushGateway';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {useAppNavigation} from '../navigation/routes';
import type {ApiClient} from '../services/apiClient';
import {viewerKeys} from '../services/queryKeys';
import {usePushPermission} from './usePushPermission';
import {useServices} from './useServices';
import {useUserId} from './useSession';

export function usePushNotifications(): void {
  const {push} = useServices();
  const userId = useUserId();
  const {status} = usePushPermission();
  const activeGateway = userId && status === 'granted' ? push : undefined;
  useRegisterToken(activeGateway);
  useDisplayMessages(activeGateway);
  useUnregisterOnUserChange();
  useOpenPressedNotification();
}

async function registerToken(
  api: ApiClient,
  gateway: PushGateway,
): Promise<string> {
  const token = await gateway.getToken();
  await gateway.register(token);
  await api.call('savePushToken', {body: {token, platform: Platform.OS}});
  return token;
}

/** As a query, it runs again on reconnect and foreground, which also picks up a rotated token. */
function useRegisterToken(gateway: PushGateway | undefined): void {
  const {api} = useServices();
  const userId = useUserId();
  useQuery({
    queryKey: [...viewerKeys.root(userId), 'pushToken'],
    queryFn: gateway ? () => registerToken(api, gateway) : skipToken,
  });
}

function useDisplayMessages(gateway: PushGateway | undefined): void {
  const {queryClient} = useServices();
  const {notifications} = useDevice();
  const userId = useUserId();
  const {t} = useTranslation();
  useEffect(
    () =>
      gateway?.onMessage(message => {
        void notifications.display(message, t('notifications.channelName'));
        void queryClient.invalidateQueries({
          queryKey: viewerKeys.social(userId),
        });
      }),
    [gateway, notifications, queryClient, userId, t],
  );
}

/** Not an effect's cleanup: closing the app unmounts it, and pushes must go on. */
function useUnregisterOnUserChange(): void {
  const {push, stores} = useServices();
  useEffect(
    () =>
      stores.session.subscribe(({user}, {user: previousUser}) => {
        if (previousUser && previousUser.id !== user?.id) {
          // A failure is harmless: the server deletes the token with its session.
          push?.unregister().catch(() => {});
        }
      }),
    [push, stores],
  );
}

function useOpenPressedNotification(): void {
  const {notifications} = useDevice();
  const navigation = useAppNavigation();
  useEffect(() => {
    function openPath(path: string) {
      const [, segment, id] = path.split('/');
      if (segment === LINK_SEGMENTS.user && id) {
        navigation.push('User', {userId: id});
      } else if (segment === LINK_SEGMENTS.review && id) {
        navigation.push('Review', {reviewId: id});
      } else {
        navigation.navigate('Notifications');
      }
    }
    void notifications.getInitialPath().then(path => {
      if (path !== null) {
        openPath(path);
      }
    });
    return notifications.onPress(openPath);
  }, [notifications, navigation]);
}
