import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors } from '@/lib/theme';

export function LoadingIndicator() {
  return (
    <View className="items-center gap-3 py-16">
      <ActivityIndicator aria-label="Loading protocols" size="large" color={colors.accent} />
      <Text aria-hidden color="textMuted">
        Loading protocols
      </Text>
    </View>
  );
}
