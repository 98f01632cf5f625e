import { Dimensions } from 'react-native';

export interface TextSizeService {
  /** Returns the system text size as a multiple of the default. */
  getScale(): number;
  subscribe(listener: () => void): () => void;
}

export const deviceTextSize: TextSizeService = {
  getScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
