import { Platform } from 'react-native';

import { lockScreenModule } from '@/modules/lock-screen';
import { createDeviceServices } from '@/services/createDeviceServices';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModule = {
    publishSnapshot: jest.fn(),
    getPendingEventsJson: () => '[{"id":"e1","runId":"run-1","stepIndex":2,"timestamp":1799328000000}]',
    canScheduleExactAlarms: () => false,
    findOfflineVoice: jest.fn(async () => 'en-gb-x-gba-local'),
  };
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'LockScreen' ? nativeModule : expo.requireOptionalNativeModule(name),
  };
});
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {}, createAudioPlayer: () => ({}) }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  AndroidAudioContentType: {},
  AndroidAudioUsage: {},
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
}));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [{}] }));

const isAndroid = Platform.OS === 'android';
const { exactAlarms, liveActivity, speech } = createDeviceServices();

test('snapshots and events cross to the native module as JSON', async () => {
  await liveActivity.publishSnapshot({ run: null });
  expect(lockScreenModule.publishSnapshot).toHaveBeenCalledWith('{"run":null}');
  expect(liveActivity.getPendingEvents()).toEqual([
    { id: 'e1', runId: 'run-1', stepIndex: 2, timestamp: 1799328000000 },
  ]);
});

test('only Android asks the module about exact alarms and offline voices', async () => {
  expect(exactAlarms.isAllowed()).toBe(!isAndroid);
  expect(await speech.hasVoice()).toBe(true);
  expect(lockScreenModule.findOfflineVoice).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
