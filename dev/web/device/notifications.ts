import type {LocalNotifications} from '../../../src/device/Device';

export const notifications: LocalNotifications = {
  getPermissionStatus: async () => 'denied',
  requestPermission: async () => 'denied',
  display: async () => {},
  getInitialPath: async () => null,
  onPress: () => () => {},
};
