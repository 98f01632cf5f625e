import { createUniqueName } from '@/lib/createUniqueName';
import { type Timer, type TimerRequest, timerSchema } from '@/lib/timer/timer';
import * as transitions from '@/lib/timer/transitions';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { FeatureContext } from '../storeContext';

/** An identical request within this time is a bounced tap. */
const DEBOUNCE_MS = 500;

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
}

const isListed = ({ state }: Timer) => state !== 'cancelled';

export function createTimerStore(context: FeatureContext): TimerStore {
  const { clock, ids } = context.services;
  const collection = persistCollection<Timer>(
    {
      name: 'timers',
      label: 'timers',
      schema: timerSchema,
      getId: ({ id }) => id,
      normalizeRecords: (timers) => timers.filter(isListed),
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

  return {
    ...collection,
    startTimer(request) {
      const start = { requestKey: JSON.stringify(request), time: clock.getTime() };
      if (start.requestKey === lastStart.requestKey && Math.abs(start.time - lastStart.time) < DEBOUNCE_MS)
        return null;
      lastStart = start;
      const takenLabels = collection
        .getState()
        .records.filter(isListed)
        .map(({ label }) => label);
      const timer = transitions.createTimer(
        ids.createId(),
        { ...request, label: createUniqueName(request.label, takenLabels) },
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
      const action = { label: 'Undo', onPress: () => applyTransition(timerId, transitions.restoreTimer) };
      context.toasts.showToast({ message: `${timer.label} cancelled`, tone: 'info', action });
    },
    dismissTimer: (timerId) =>
      collection.removeRecords(({ id, state }) => id === timerId && state === 'done'),
  };
}
