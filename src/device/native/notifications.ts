import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {colors} from '../../styles/theme';
import type {LocalNotifications, PermissionStatus, Storage} from '../Device';

const CHANNEL_ID = 'social';
const HAS_REQUESTED_KEY = 'notification-permission-requested';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Module state, because notifee's handlers are registered before React renders.
const pressListeners = new Set<(path: string) => void>();
let undeliveredPath: string | null = null;

function getPath(notification: Notification | undefined): string | null {
  const path = notification?.data?.path;
  return typeof path === 'string' ? path : null;
}

/** notifee renders a title and body as HTML on Android, and both hold user text. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export async function handleNotificationEvent({
  type,
  detail,
}: Event): Promise<void> {
  const path = getPath(detail.notification);
  if (type === EventType.PRESS && path !== null) {
    undeliveredPath = pressListeners.size === 0 ? path : null;
    pressListeners.forEach(listener => listener(path));
  }
}

async function getInitialPath(): Promise<string | null> {
  if (Platform.OS === 'android') {
    return getPath((await notifee.getInitialNotification())?.notification);
  }
  // iOS reports the launching press as an event, which may precede any listener.
  const path = undeliveredPath;
  undeliveredPath = null;
  return path;
}

export function createNotifications(storage: Storage): LocalNotifications {
  return {
    async getPermissionStatus() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      const status = PERMISSION_STATUSES[authorizationStatus];
      // Android also reports a permission that was never requested as denied.
      const isUnrequested =
        Platform.OS === 'android' &&
        status === 'denied' &&
        (await storage.getItem(HAS_REQUESTED_KEY)) === null;
      return isUnrequested ? 'undetermined' : status;
    },

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      return PERMISSION_STATUSES[authorizationStatus];
    },

    async display({title, body, path}, channelName) {
      await notifee.createChannel({id: CHANNEL_ID, name: channelName});
      await notifee.displayNotification({
        title: escapeMarkup(title),
        body: escapeMarkup(body),
        data: {path},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: colors.violet,
          pressAction: {id: 'default'},
        },
      });
    },

    getInitialPath,

    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
