import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the status bar readable over content that scrolls under it. */
export function StatusBarScrim() {
  return (
    <View className="absolute inset-x-0 top-0 bg-background/60" style={{ height: useSafeAreaInsets().top }} />
  );
}
