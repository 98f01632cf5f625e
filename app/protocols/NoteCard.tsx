import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { joinQuantities } from '@/lib/protocol/joinQuantities';

export function NoteCard({ text, time, action }: { text: string; time: string; action?: ReactNode }) {
  return (
    <View className="flex-row rounded-xl bg-surfaceRaised">
      <View className="flex-1 gap-1 px-3 py-2.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name="create-outline" size={15} color="warning" />
          <Text variant="captionStrong" color="warning">
            {time}
          </Text>
        </View>
        <Text selectable>{joinQuantities(text)}</Text>
      </View>
      {action}
    </View>
  );
}
