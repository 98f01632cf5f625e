import { AppState } from 'react-native';

export interface LifecycleService {
  isForeground(): boolean;
  /** Calls `listener` on each move to or from the foreground. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const deviceLifecycle: LifecycleService = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
