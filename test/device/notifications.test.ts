import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '@/services/notifications';

import { flushPromises } from '../fakes/createFakeServices';

// A call to any other function, such as one of the push API, throws.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const NOTIFICATION = {
  timerId: 'spin',
  fireTime: 1_799_328_060_000,
  hasVibration: true,
  title: 'Spin is done',
};
const REQUEST = { ...NOTIFICATION, body: '1 min timer' };
const VIBRATION_PATTERN = [0, 800, 480, 800, 480, 800];

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
});

test('a notification in the foreground is listed without sound or banner', async () => {
  createDeviceNotifications();
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

test('Android alone gets two alarm channels, before any request is made', async () => {
  Notifications.setNotificationChannelAsync.mockImplementation(flushPromises);
  await createDeviceNotifications().scheduleNotification(REQUEST);
  const alarmChannel = {
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: 'timer_done.wav',
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
  };
  const expectedCalls = [
    [
      'timer-alarm',
      { ...alarmChannel, name: 'Timer alarms', enableVibrate: true, vibrationPattern: VIBRATION_PATTERN },
    ],
    [
      'timer-alarm-sound-only',
      { ...alarmChannel, name: 'Timer alarms with haptics off', enableVibrate: false },
    ],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(IS_ANDROID ? expectedCalls : []);
});

test.each([
  [true, 'timer-alarm', VIBRATION_PATTERN],
  [false, 'timer-alarm-sound-only', [0]],
])(
  'schedules a time-sensitive request under the timer ID, with vibration %s',
  async (hasVibration, channelId, vibrate) => {
    await createDeviceNotifications().scheduleNotification({ ...REQUEST, hasVibration });
    expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual([
      {
        identifier: 'spin',
        content: {
          title: 'Spin is done',
          body: '1 min timer',
          data: { fireTime: REQUEST.fireTime, hasVibration },
          sound: 'timer_done.wav',
          interruptionLevel: 'timeSensitive',
          priority: 'max',
          vibrate,
        },
        trigger: { type: 'date', date: REQUEST.fireTime, channelId },
      },
    ]);
  },
);

test('lists its own requests and leaves out the lock-screen notification', async () => {
  const service = createDeviceNotifications();
  await service.scheduleNotification(REQUEST);
  const requests = [
    Notifications.scheduleNotificationAsync.mock.lastCall[0],
    { identifier: 'expo-notifications://foreign_notifications?id=1', content: { data: null } },
  ];
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(requests.map((request) => ({ request })));
  expect(await service.listScheduled()).toEqual([NOTIFICATION]);
  expect(await service.listDelivered()).toEqual([NOTIFICATION]);
  expect(service.maxScheduledCount).toBe(IS_ANDROID ? 450 : 64);
});

test('cancels and dismisses by timer ID', async () => {
  const service = createDeviceNotifications();
  await service.cancelScheduled('spin');
  await service.dismissDelivered('wash');
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['spin']]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['wash']]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  // A fresh install on Android 13.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
  const service = createDeviceNotifications();
  expect(await service.getPermission()).toBe(expectedStatus);
  expect(await service.requestPermission()).toBe(expectedStatus);
  expect(Notifications.requestPermissionsAsync.mock.calls).toEqual([
    [{ ios: { allowAlert: true, allowSound: true } }],
  ]);
});

test.each([
  ['timer-alarm', IS_ANDROID ? 'denied' : 'granted'],
  ['status', 'granted'],
])('with the channel %s turned off, the permission is %s', async (id, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelsAsync.mockResolvedValue([
    { id, importance: Notifications.AndroidImportance.NONE },
  ]);
  expect(await createDeviceNotifications().getPermission()).toBe(expectedStatus);
});

test('reports the tap that launched the app, later taps and deliveries', () => {
  const createResponse = (identifier) => ({ notification: { request: { identifier } } });
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('spin'));
  const service = createDeviceNotifications();
  const events = [];
  const unsubscribeTaps = service.subscribeToTaps((timerId) => events.push(timerId));
  const unsubscribeDeliveries = service.subscribeToDeliveries(() => events.push('delivery'));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  Notifications.addNotificationReceivedListener.mock.lastCall[0]();
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse('wash'));
  expect(events).toEqual(['spin', 'delivery', 'wash']);
  unsubscribeTaps();
  unsubscribeDeliveries();
  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
