import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {canConnect} from '../../../src/device/canConnect';
import type {
  Connectivity,
  Device,
  Keystore,
  LocaleSettings,
} from '../../../src/device/Device';
import {cardCapture, photoLibrary, pickers, sharing} from './files';
import {notifications, openPermissionSettings} from './notifications';
import {passkeys} from './passkeys';
import {BlurView, DateTimePicker, RemoteImage} from './views';

const TOKEN_KEY = 'session-token';

const keystore: Keystore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

function getSettings(): LocaleSettings {
  const languageTag = navigator.language;
  const {timeZone, hour12} = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  const countryCode = new Intl.Locale(languageTag).region ?? '';
  // Argentine phones default to 24 hours, although the browser's locale data says 12.
  return {
    languageTag,
    countryCode,
    timezone: timeZone,
    uses24HourClock: !hour12 || countryCode === 'AR',
  };
}

export const browserDevice: Device = {
  storage: createAsyncStorage('bambalina'),
  connectivity,
  keystore,
  locale: {getSettings},
  links: {
    canConnect,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openAppSettings: openPermissionSettings,
  },
  passkeys,
  pickers,
  cardCapture,
  sharing,
  photoLibrary,
  notifications,
  hideSplashScreen: async () => {},
  BlurView,
  RemoteImage,
  DateTimePicker,
};
