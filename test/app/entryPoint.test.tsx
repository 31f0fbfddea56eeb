import notifee from '@notifee/react-native';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('../../App', () => ({App: 'App'}));
jest.mock('../../src/device/native/createNativeDevice', () => ({
  createNativeDevice: (buildSettings: object) => ({buildSettings}),
}));

// Hermes has neither.
delete Intl.PluralRules;
delete Intl.Locale;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [appName, getRoot] = registerComponent.mock.lastCall;
const backgroundHandlerCount = jest.mocked(notifee.onBackgroundEvent).mock.calls
  .length;

test('the root component hands the build settings to the app and the device', () => {
  const Root = getRoot();
  const buildSettings = {
    serverUrl: 'https://theatre.example',
    instagramAppId: '123',
  };

  render(<Root {...buildSettings} />);

  expect(appName).toBe('Bambalina');
  expect(screen.root.props).toEqual({
    apiUrl: 'https://theatre.example',
    device: {buildSettings},
  });
});

test('the background notification handler is registered before any render', () => {
  expect(backgroundHandlerCount).toBe(1);
});

test.each([
  ['en', 1, 'one'],
  ['en', 0, 'other'],
  ['es', 1, 'one'],
  ['es', 1_000_000, 'many'],
])(
  'with the polyfill, %s puts the count %d in the plural category "%s"',
  (language, count, expectedCategory) => {
    expect(new Intl.PluralRules(language).select(count)).toBe(expectedCategory);
  },
);
