import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useForm, useIsKeypadOpen } from '@/hooks/useForm';
import { useHiddenTabBar } from '@/hooks/useTabBar';

import { useTapDebounce } from '../overlay/TapDebounce';
import { Keypad } from './Keypad';

function OpenKeypadDock() {
  const form = useForm();
  const insets = useSafeAreaInsets();
  useHiddenTabBar();
  useTapDebounce();
  useBackButton(form.closeKeypad);
  return (
    <View
      className="rounded-t-3xl bg-tabBar px-2.5 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
    >
      <Keypad onDone={form.closeKeypad} />
    </View>
  );
}

/** Shows the keypad at the bottom of a screen, instead of the tab bar, while a field is focused. */
export function KeypadDock() {
  return useIsKeypadOpen() ? <OpenKeypadDock /> : null;
}
