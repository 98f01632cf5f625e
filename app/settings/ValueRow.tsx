import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';

interface ValueRowProps {
  icon: IconName;
  title: string;
  value: string;
  renderEditor(onClose: () => void): ReactNode;
}

/** A setting's row, which shows its value and opens its editor. */
export function ValueRow({ icon, title, value, renderEditor }: ValueRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  const valueBadge = (
    <View className="min-h-11 min-w-[68px] items-center justify-center rounded-xl bg-surfaceRaised px-2.5">
      <Text variant="label" color="accent" maxScale={1.5}>
        {value}
      </Text>
    </View>
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        aria-label={`${title}: ${value}`}
        trailing={valueBadge}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && renderEditor(() => setIsEditing(false))}
    </>
  );
}
