import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/lib/theme';

export function LoadingIndicator() {
  return (
    <View className="py-16">
      <ActivityIndicator aria-label="Loading protocols" size="large" color={colors.accent} />
    </View>
  );
}
