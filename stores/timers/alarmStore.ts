import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timer } from '@/lib/timer/timer';

import { combineSubscriptions } from '../feature';
import type { FeatureContext } from '../storeContext';
import type { TimerStore } from './timerStore';
import { watchExpiry } from './watchExpiry';

export interface AlarmState {
  /** The done timers that the banner announces. */
  announcedTimers: readonly Timer[];
  /** The timers that were opened from the banner or from a notification. */
  openTimerIds: readonly string[];
}

export interface AlarmStore extends StoreApi<AlarmState> {
  /** Shows the controls of `timerIds`, which ends their announcement. */
  openTimers(timerIds: readonly string[]): void;
  closeTimers(): void;
  /** Rings at each expiry, and opens the timer of a tapped notification. Returns a function that stops this. */
  startAlarms(): () => void;
}

export function createAlarmStore(timers: TimerStore, context: FeatureContext): AlarmStore {
  const { notificationPermission, services, settings } = context;
  const { notifications, sound } = services;
  const store = createStore<AlarmState>(() => ({ announcedTimers: [], openTimerIds: [] }));
  /** The timer of a tapped notification, until it has been loaded. */
  let tappedTimerId: string | null = null;

  function announceTimers(doneTimers: readonly Timer[]): void {
    store.setState(({ announcedTimers }) => ({ announcedTimers: [...announcedTimers, ...doneTimers] }));
  }

  function endAnnouncements(predicate: (timer: Timer) => boolean): void {
    const previousTimers = store.getState().announcedTimers;
    const announcedTimers = previousTimers.filter((timer) => !predicate(timer));
    if (announcedTimers.length === previousTimers.length) return;
    store.setState({ announcedTimers });
    if (announcedTimers.length === 0) sound.stopAlarm();
  }

  function ringAlarm(doneTimers: readonly Timer[]): void {
    announceTimers(doneTimers);
    settings.playHaptic('alarm');
    sound.playAlarm().catch((error: unknown) => console.warn('Playback of the alarm failed', error));
  }

  /** Without the permission, no notification has told the user of `doneTimers`. */
  async function announceMissedTimers(doneTimers: readonly Timer[]): Promise<void> {
    await notificationPermission.refreshPermission();
    if (notificationPermission.getState().status !== 'granted')
      announceTimers(doneTimers.filter((timer) => timers.getState().records.includes(timer)));
  }

  function openTimers(timerIds: readonly string[]): void {
    store.setState({ openTimerIds: timerIds });
    endAnnouncements(({ id }) => timerIds.includes(id));
  }

  function openTappedTimer(): void {
    const { records, status } = timers.getState();
    const timer = records.find(({ id }) => id === tappedTimerId);
    if (timer || status === 'ready') tappedTimerId = null;
    if (timer) openTimers([timer.id]);
  }

  return {
    ...store,
    openTimers,
    closeTimers: () => store.setState({ openTimerIds: [] }),
    startAlarms: () =>
      combineSubscriptions([
        watchExpiry(timers, services, {
          onForegroundExpiry: ringAlarm,
          onBackgroundExpiry: announceMissedTimers,
        }),
        timers.subscribe(() => {
          endAnnouncements((timer) => !timers.getState().records.includes(timer));
          openTappedTimer();
        }),
        notifications.subscribeToTaps((timerId) => {
          tappedTimerId = timerId;
          openTappedTimer();
        }),
      ]),
  };
}
