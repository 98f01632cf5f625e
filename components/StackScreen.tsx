import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackScreenProps {
  /** A fixed title. Users' text belongs in the content, in Inter. */
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: the top inset, a header with a back button, and content that fills the rest. */
export function StackScreen({ title, actions, children }: StackScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center px-4 pb-1 pt-2">
        <IconButton isFilled icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Text role="heading" variant="title" className="ml-3 flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}
