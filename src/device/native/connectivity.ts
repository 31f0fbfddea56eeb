import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../Device';

const PROBE_RETRY_INTERVAL_MS = 15_000;

/**
 * Offline means that the phone has no network. A failed probe does not count,
 * or a server outage would block every request, retries included. A probe that
 * succeeds again notifies the listeners, which replays the write queue.
 */
export function createConnectivity(serverUrl: string): Connectivity {
  let isOnline = true;
  let hasProbeFailed = false;
  const listeners = new Set<(isOnline: boolean) => void>();

  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    reachabilityShortTimeout: PROBE_RETRY_INTERVAL_MS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    const hasNetworkChanged = isOnline !== (isConnected !== false);
    const hasServerRecovered = hasProbeFailed && isInternetReachable === true;
    isOnline = isConnected !== false;
    if (typeof isInternetReachable === 'boolean') {
      hasProbeFailed = isOnline && !isInternetReachable;
    }
    if (hasNetworkChanged || hasServerRecovered) {
      listeners.forEach(listener => listener(isOnline));
    }
  });
  // iOS delivers no network events to an app in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
