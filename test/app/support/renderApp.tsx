import type {CurrentUser} from '@bambalina/core/accounts/user';
import {
  notifyManager,
  QueryClientProvider,
  timeoutManager,
  type QueryClient,
} from '@tanstack/react-query';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '../../../App';
import type {Device} from '../../../src/device/Device';
import {BlurView} from '../../../src/device/native/BlurView';
import {RemoteImage} from '../../../src/device/native/RemoteImage';
import {loadSessionStore} from '../../../src/store/sessionStore';
import {createMemoryStorage} from '../../support/memoryStorage';

const LOAD_TIMEOUT_MS = 45_000;

// The query cache's hour-long timers would otherwise keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

interface AppOptions {
  url: string;
  token?: string;
  user?: CurrentUser;
}

/** Holds only the ports that rendering may use; any other call throws. */
function createDevice(token: string | null) {
  return {
    storage: createMemoryStorage(),
    connectivity: {isOnline: () => true, subscribe: () => () => {}},
    keystore: {getToken: async () => token},
    locale: {
      getSettings: () => ({
        languageTag: 'en-GB',
        countryCode: 'GB',
        timezone: 'Europe/London',
        uses24HourClock: true,
      }),
    },
    passkeys: {isSupported: () => true},
    notifications: {getInitialPath: async () => null, onPress: () => () => {}},
    hideSplashScreen: async () => {},
    BlurView,
    RemoteImage,
  } as Device;
}

export function getQueryClient(): QueryClient {
  return screen.UNSAFE_getByType(QueryClientProvider).props.client;
}

/** Launches the app from a link to `path`, and waits until nothing is loading. */
export async function renderApp(
  path: string,
  {url, token, user}: AppOptions,
): Promise<void> {
  const device = createDevice(token ?? null);
  const hideSplashScreen = jest.spyOn(device, 'hideSplashScreen');
  const sessionStore = await loadSessionStore(device.storage);
  await sessionStore.setState({user: user ?? null});
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`bambalina://${path}`);

  // Real responses and timers update the app at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App device={device} apiUrl={url} />);
  await waitFor(
    () => {
      expect(hideSplashScreen).toHaveBeenCalled();
      expect(getQueryClient().isFetching()).toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    },
    {timeout: LOAD_TIMEOUT_MS},
  );
  // The query cache notifies components one task after a response arrives.
  await act(
    () => new Promise<void>(resolve => notifyManager.schedule(resolve)),
  );
}
