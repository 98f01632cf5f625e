import { clsx } from 'clsx';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

import { useStores } from '@/hooks/useStores';

export type TouchableProps = PressableProps;

/** The base of every control: a button role, a 44 pt target, a pressed state and a haptic. */
export function Touchable({ className, onPress, role = 'button', ...props }: TouchableProps) {
  const { settings } = useStores();
  const handlePress = (event: GestureResponderEvent) => {
    settings.playHaptic('tap');
    onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      className={clsx('min-h-11 min-w-11 active:opacity-60', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
