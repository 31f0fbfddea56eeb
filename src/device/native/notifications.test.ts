import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {createMemoryStorage} from '../../../test/support/memoryStorage';
import {setPlatform} from '../../../test/support/setPlatform';
import {createNotifications, handleNotificationEvent} from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const {AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL} = AuthorizationStatus;
const MESSAGE = {title: 'New follower', body: '<b>Ana & Co', path: '/u/1'};
const DETAIL = {notification: {data: {path: '/u/1'}}};

function createAdapter(
  os: 'ios' | 'android',
  authorizationStatus = AUTHORIZED,
) {
  setPlatform(os);
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus});
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({authorizationStatus});
  return createNotifications(createMemoryStorage());
}

describe('permission', () => {
  test.each([
    ['ios', NOT_DETERMINED, 'undetermined'],
    ['ios', DENIED, 'denied'],
    ['ios', PROVISIONAL, 'granted'],
    ['android', AUTHORIZED, 'granted'],
  ])('on %s, the status %d is %s', async (os, status, expected) => {
    expect(await createAdapter(os, status).getPermissionStatus()).toBe(
      expected,
    );
  });

  test('on Android, it is undetermined until it has been requested', async () => {
    expect(await createAdapter('android', DENIED).getPermissionStatus()).toBe(
      'undetermined',
    );
  });

  test('on Android, a refusal is remembered', async () => {
    const notifications = createAdapter('android', DENIED);

    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.getPermissionStatus()).toBe('denied');
  });
});

describe('display', () => {
  test('a notification carries its path in the named channel', async () => {
    await createAdapter('android').display(MESSAGE, 'Activity');

    const [channel] = jest.mocked(notifee.createChannel).mock.lastCall;
    const [notification] = jest.mocked(notifee.displayNotification).mock
      .lastCall;
    expect(channel.name).toBe('Activity');
    expect(notification).toMatchObject({
      data: {path: '/u/1'},
      android: {channelId: channel.id},
    });
  });

  test.each([
    ['android', '&lt;b>Ana &amp; Co'],
    ['ios', '<b>Ana & Co'],
  ])('on %s, markup in a name stays text', async (os, expectedBody) => {
    await createAdapter(os).display(MESSAGE, 'Activity');

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({body: expectedBody}),
    );
  });
});

describe('presses', () => {
  test('a listener receives presses and no other event', async () => {
    const listener = jest.fn();
    const unsubscribe = createAdapter('ios').onPress(listener);

    await handleNotificationEvent({type: EventType.DISMISSED, detail: DETAIL});
    await handleNotificationEvent({type: EventType.PRESS, detail: DETAIL});
    unsubscribe();

    expect(listener.mock.calls).toEqual([['/u/1']]);
  });

  test('on iOS, a press before any listener is the initial path, once', async () => {
    const notifications = createAdapter('ios');

    await handleNotificationEvent({type: EventType.PRESS, detail: DETAIL});

    expect(await notifications.getInitialPath()).toBe('/u/1');
    expect(await notifications.getInitialPath()).toBeNull();
  });

  test.each([
    [DETAIL, '/u/1'],
    [null, null],
  ])(
    'on Android, a launch by %j has the initial path %s',
    async (initialNotification, expected) => {
      jest
        .mocked(notifee.getInitialNotification)
        .mockResolvedValue(initialNotification);

      expect(await createAdapter('android').getInitialPath()).toBe(expected);
    },
  );
});
