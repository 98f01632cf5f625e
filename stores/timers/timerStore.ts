import { createUniqueName } from '@/lib/createUniqueName';
import { isActiveTimer, type Timer, type TimerRequest, timerSchema } from '@/lib/timer/timer';
import * as transitions from '@/lib/timer/transitions';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { FeatureContext } from '../storeContext';

/** An identical request within this time is a bounced tap. */
const DEBOUNCE_MS = 500;
/** A cancelled record is deleted after this time, which outlasts its Undo toast. */
const CANCELLED_RETENTION_MS = 10_000;

export interface TimerStore extends Collection<Timer> {
  /** Returns the new timer, or null if the request repeats the previous one within the debounce time. */
  startTimer(request: TimerRequest): Timer | null;
  pauseTimer(timerId: string): void;
  resumeTimer(timerId: string): void;
  /** Adds a minute. */
  extendTimer(timerId: string): void;
  /** Cancels the timer and offers Undo in a toast. */
  cancelTimer(timerId: string): void;
  /** Removes a timer that is done. */
  dismissTimer(timerId: string): void;
  /** Marks every running timer that has reached its end as done, and returns those timers. */
  expireTimers(): Timer[];
}

export function createTimerStore(context: FeatureContext): TimerStore {
  const { clock, ids } = context.services;
  const collection = persistCollection<Timer>(
    {
      name: 'timers',
      label: 'timers',
      schema: timerSchema,
      getId: ({ id }) => id,
      normalizeRecords: (timers) => timers.filter(isActiveTimer),
    },
    context,
  );
  let lastStart = { requestKey: '', time: 0 };

  /** Returns the changed timer, or undefined if `transition` did not apply. */
  function applyTransition(timerId: string, transition: transitions.TimerTransition): Timer | undefined {
    const timer = collection.getState().records.find(({ id }) => id === timerId);
    const nextTimer = timer && transition(timer, clock.getTime());
    if (!nextTimer || nextTimer === timer) return undefined;
    collection.saveRecord(nextTimer);
    return nextTimer;
  }

  function createUniqueLabel(label: string): string {
    const activeTimers = collection.getState().records.filter(isActiveTimer);
    return createUniqueName(
      label,
      activeTimers.map((timer) => timer.label),
    );
  }

  /** Another timer may have taken the label since the cancellation. */
  const restoreTimer: transitions.TimerTransition = (timer, now) =>
    isActiveTimer(timer)
      ? timer
      : transitions.restoreTimer({ ...timer, label: createUniqueLabel(timer.label) }, now);

  return {
    ...collection,
    startTimer(request) {
      const start = { requestKey: JSON.stringify(request), time: clock.getTime() };
      if (start.requestKey === lastStart.requestKey && Math.abs(start.time - lastStart.time) < DEBOUNCE_MS)
        return null;
      lastStart = start;
      const timer = transitions.createTimer(
        ids.createId(),
        { ...request, label: createUniqueLabel(request.label) },
        start.time,
      );
      collection.saveRecord(timer);
      void context.notificationPermission.requestPermission();
      return timer;
    },
    pauseTimer: (timerId) => applyTransition(timerId, transitions.pauseTimer),
    resumeTimer: (timerId) => applyTransition(timerId, transitions.resumeTimer),
    extendTimer: (timerId) => applyTransition(timerId, transitions.extendTimer),
    cancelTimer(timerId) {
      const timer = applyTransition(timerId, transitions.cancelTimer);
      if (!timer) return;
      const action = { label: 'Undo', onPress: () => applyTransition(timerId, restoreTimer) };
      context.toasts.showToast({ message: `${timer.label} cancelled`, tone: 'info', action });
      clock.setTimeout(() => collection.removeRecords((record) => record === timer), CANCELLED_RETENTION_MS);
    },
    dismissTimer: (timerId) =>
      collection.removeRecords(({ id, state }) => id === timerId && state === 'done'),
    expireTimers() {
      const now = clock.getTime();
      const previousRecords = collection.getState().records;
      const records = previousRecords.map((timer) => transitions.expireTimer(timer, now));
      const expiredTimers = records.filter((timer, index) => timer !== previousRecords[index]);
      if (expiredTimers.length > 0) collection.setState({ records });
      return expiredTimers;
    },
  };
}
