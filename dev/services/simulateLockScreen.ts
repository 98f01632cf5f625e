import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ActivitySnapshot, ActivityStep, ActivityTimer } from '@/lib/activity/activitySnapshot';
import type { StepEvent } from '@/lib/run/run';
import type { LockScreenModule } from '@/modules/lock-screen';

const MAX_TIMER_COUNT = 3;

export interface StoredState {
  /** `isNextRefused` means that Next was requested on the last step. */
  run: { id: string; title: string; currentStep: number; isNextRefused?: boolean } | null;
  timers: ActivityTimer[];
  events: StepEvent[];
}

export interface StoredSteps {
  runId: string | null;
  steps: ActivityStep[];
}

export interface LockScreenContent {
  step?: { number: number; count: number; caption: string; text: string };
  timers: ActivityTimer[];
}

function findRun({ run }: StoredState, { runId, steps }: StoredSteps) {
  const step = run?.id === runId ? steps[run.currentStep] : undefined;
  return run && step ? { run, step, steps } : undefined;
}

/** Returns null if there is neither a run nor a timer that ends after `now`. */
export function getContent(
  state: StoredState,
  storedSteps: StoredSteps,
  now: number,
): LockScreenContent | null {
  const timers = state.timers.filter(({ endsAt }) => endsAt > now).slice(0, MAX_TIMER_COUNT);
  const match = findRun(state, storedSteps);
  if (!match) return timers.length > 0 ? { timers } : null;
  const { run, step, steps } = match;
  const caption = run.isNextRefused ? 'Last step. Finish in the app.' : run.title;
  return { step: { number: run.currentStep + 1, count: steps.length, caption, text: step.text }, timers };
}

/** The native module's `LockScreenStore` in TypeScript, over a synchronous `storage` that outlives the app. */
export function simulateLockScreen(storage: StateStorage) {
  const createFile = <Value>(name: string, defaultValue: Value) =>
    createStore<Value>()(persist(() => defaultValue, { name, storage: createJSONStorage(() => storage) }));
  const stateFile = createFile<StoredState>('dev.lockScreen.state', { run: null, timers: [], events: [] });
  const stepsFile = createFile<StoredSteps>('dev.lockScreen.steps', { runId: null, steps: [] });
  const listeners = new Set<() => void>();

  const nativeModule: LockScreenModule = {
    async publishSnapshot(snapshotJson) {
      const state = stateFile.getState();
      const { run, timers = state.timers }: ActivitySnapshot = JSON.parse(snapshotJson);
      if (run) {
        const { id, title, currentStep, appliedEventIds, steps } = run;
        if (steps) stepsFile.setState({ runId: id, steps });
        const newerEvent = state.events.findLast(
          (event) => event.runId === id && !appliedEventIds.includes(event.id),
        );
        stateFile.setState({ run: { id, title, currentStep: newerEvent?.stepIndex ?? currentStep }, timers });
      } else if (run === null) {
        stepsFile.setState({ runId: null, steps: [] });
        stateFile.setState({ run, timers });
      } else {
        stateFile.setState({ timers });
      }
    },
    getPendingEventsJson: () => JSON.stringify(stateFile.getState().events),
    async acknowledgeEvents(eventIds) {
      stateFile.setState(({ events }) => ({ events: events.filter(({ id }) => !eventIds.includes(id)) }));
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  /** Moves by `offset` within bounds and queues an event if the step changed. Returns the reply to speak. */
  function moveStep(offset: 1 | -1, eventId: string, now: number): string {
    const state = stateFile.getState();
    const match = findRun(state, stepsFile.getState());
    if (!match) return 'No protocol running';
    const { run, step, steps } = match;
    const stepIndex = run.currentStep + offset;
    if (stepIndex < 0) return step.speechText;
    const nextStep = steps[stepIndex];
    if (!nextStep) {
      stateFile.setState({ run: { ...run, isNextRefused: true } });
      return 'This is the last step. Finish the run in the app.';
    }
    stateFile.setState({
      run: { id: run.id, title: run.title, currentStep: stepIndex },
      events: [...state.events, { id: eventId, runId: run.id, stepIndex, timestamp: now }],
    });
    listeners.forEach((listener) => listener());
    return nextStep.speechText;
  }

  return { nativeModule, moveStep, stateFile, stepsFile };
}
