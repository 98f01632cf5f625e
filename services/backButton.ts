import { BackHandler } from 'react-native';

export interface BackButtonService {
  /** Sends the system's Back action to `listener` alone; the newest subscriber wins. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export const deviceBackButton: BackButtonService = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
