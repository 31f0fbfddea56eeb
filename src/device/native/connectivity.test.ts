import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const ONLINE = {isConnected: true, isInternetReachable: true};
const SERVER_DOWN = {isConnected: true, isInternetReachable: false};
const PROBING = {isConnected: true, isInternetReachable: null};
const NO_NETWORK = {isConnected: false, isInternetReachable: false};

function emitStates(...states: object[]) {
  const {isOnline, subscribe} = createConnectivity('https://theatre.example');
  const listener = jest.fn();
  subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach(state => handleState(state));
  return {isOnline, listener};
}

test('the probe goes to our own server', () => {
  emitStates();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://theatre.example/health',
    }),
  );
});

test.each([
  ['an unknown state', {isConnected: null, isInternetReachable: null}, true],
  ['an unreachable server', SERVER_DOWN, true],
  ['no network', NO_NETWORK, false],
])('with %s (%j), isOnline returns %s', (_name, state, expected) => {
  const {isOnline} = emitStates(state);

  expect(isOnline()).toBe(expected);
});

test('a listener is notified once for each loss and return of the network', () => {
  const {listener} = emitStates(
    ONLINE,
    NO_NETWORK,
    NO_NETWORK,
    PROBING,
    ONLINE,
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a listener is notified when the server recovers', () => {
  const {listener} = emitStates(SERVER_DOWN, PROBING, ONLINE, ONLINE);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('the state is read again when the app returns to the foreground', () => {
  emitStates();
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock
    .lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
