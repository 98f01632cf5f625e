import { AppState } from 'react-native';

export interface LifecycleService {
  isForeground(): boolean;
  /** Calls `listener` on each move to or from the foreground. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

/** iOS's `inactive` state, as under a system prompt, counts as foreground: notifications are still sent to the app. */
export const deviceLifecycle: LifecycleService = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
