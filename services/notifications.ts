import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest, TimerNotification } from '@/lib/timer/notification';

import type { PermissionStatus } from './permission';

export interface NotificationService {
  /** The number of pending notifications that the system keeps. */
  maxScheduledCount: number;
  /** Resolves to `undetermined` for as long as the system would show its prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt, and resolves as `getPermission` does once it has closed. */
  requestPermission(): Promise<PermissionStatus>;
  listScheduled(): Promise<TimerNotification[]>;
  listDelivered(): Promise<TimerNotification[]>;
  /** Replaces the scheduled notification of the same timer. Requires a `fireTime` in the future. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelScheduled(timerId: string): Promise<void>;
  dismissDelivered(timerId: string): Promise<void>;
  /** Calls `listener` on each delivery in the foreground. Returns a function that unsubscribes. */
  subscribeToDeliveries(listener: () => void): () => void;
  /** Calls `listener` on each tap, including the one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (timerId: string) => void): () => void;
}

/** Bundled by the expo-notifications config plugin. */
const SOUND_FILE = 'timer_done.wav';
const VIBRATION_PATTERN = [0, 800, 480, 800, 480, 800];
/** An Android channel's sound and vibration are fixed at creation, so each value of the haptics setting has its own. */
const CHANNEL_IDS = { vibration: 'timer-alarm', soundOnly: 'timer-alarm-sound-only' };
const IOS_MAX_SCHEDULED_COUNT = 64;
/** Android throws at an app's 501st alarm, and the lock-screen module sets alarms too. */
const ANDROID_MAX_SCHEDULED_COUNT = 450;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const alarmChannel = {
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: SOUND_FILE,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
  };
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.vibration, {
    ...alarmChannel,
    name: 'Timer alarms',
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.soundOnly, {
    ...alarmChannel,
    name: 'Timer alarms with haptics off',
    enableVibrate: false,
  });
}

async function hasBlockedChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await Notifications.getNotificationChannelsAsync()).some(
    ({ id, importance }) =>
      Object.values(CHANNEL_IDS).includes(id) && importance === Notifications.AndroidImportance.NONE,
  );
}

/** Ignores `status`, which Android 13 and later report as `denied` before the first prompt. */
async function readPermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<PermissionStatus> {
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  return (await hasBlockedChannel()) ? 'denied' : 'granted';
}

/** Leaves out notifications that belong to no timer, such as the ongoing one on Android's lock screen. */
function readTimerNotifications(requests: Notifications.NotificationRequest[]): TimerNotification[] {
  return requests.flatMap(({ identifier, content: { data, title } }) =>
    typeof data?.fireTime === 'number'
      ? [
          {
            timerId: identifier,
            fireTime: data.fireTime,
            hasVibration: Boolean(data.hasVibration),
            title: title ?? '',
          },
        ]
      : [],
  );
}

export function createDeviceNotifications(): NotificationService {
  // In the foreground the app shows its own banner and plays the sound, so the system only lists the notification.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Without its channel a notification is still delivered, on the library's fallback channel.
  const channelCreation = createChannels().catch((error: unknown) =>
    console.warn('Creation of the notification channels failed', error),
  );

  return {
    maxScheduledCount: Platform.OS === 'ios' ? IOS_MAX_SCHEDULED_COUNT : ANDROID_MAX_SCHEDULED_COUNT,
    getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelCreation;
      return readPermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    listScheduled: async () =>
      readTimerNotifications(await Notifications.getAllScheduledNotificationsAsync()),
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return readTimerNotifications(notifications.map(({ request }) => request));
    },
    async scheduleNotification({ timerId, fireTime, hasVibration, title, body }) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        identifier: timerId,
        content: {
          title,
          body,
          // iOS reports a date trigger back as an interval, so the time is read from here.
          data: { fireTime, hasVibration },
          sound: SOUND_FILE,
          interruptionLevel: 'timeSensitive',
          // Android 7 has no channels, and takes these two from the notification.
          priority: Notifications.AndroidNotificationPriority.MAX,
          vibrate: hasVibration ? VIBRATION_PATTERN : [0],
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireTime,
          channelId: hasVibration ? CHANNEL_IDS.vibration : CHANNEL_IDS.soundOnly,
        },
      });
    },
    cancelScheduled: (timerId) => Notifications.cancelScheduledNotificationAsync(timerId),
    dismissDelivered: (timerId) => Notifications.dismissNotificationAsync(timerId),
    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
