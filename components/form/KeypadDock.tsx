import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useForm, useIsKeypadOpen } from '@/hooks/useForm';
import { useHiddenTabBar } from '@/hooks/useTabBar';
import { useViewport } from '@/hooks/useViewport';

import { BounceShield } from './BounceShield';
import { FOCUS_RETENTION_PROPS } from './focusRetention';
import { Keypad } from './Keypad';

function TabBarSuppressor() {
  useHiddenTabBar();
  return null;
}

function OpenKeypadDock({ onLayout }: Pick<ViewProps, 'onLayout'>) {
  const form = useForm();
  const insets = useSafeAreaInsets();
  const viewport = useViewport();
  useHiddenTabBar();
  useBackButton(form.closeKeypad);
  return (
    <View
      className="rounded-t-3xl bg-tabBar px-2.5 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
      onLayout={onLayout}
      {...FOCUS_RETENTION_PROPS}
    >
      <Keypad onDone={form.closeKeypad} />
      {/* It covers the whole screen, because the fields move when the result collapses. */}
      <BounceShield height={viewport.height} />
    </View>
  );
}

interface KeypadDockProps {
  /** Keeps a bounced Done or unit key from reaching the fields and the tab bar that the keypad covered. */
  shieldsOnClose?: boolean;
}

/** Shows the keypad at the bottom of a screen, instead of the tab bar, while a field is focused. */
export function KeypadDock({ shieldsOnClose = false }: KeypadDockProps) {
  const [height, setHeight] = useState(0);
  if (useIsKeypadOpen())
    return <OpenKeypadDock onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)} />;
  if (!shieldsOnClose || height === 0) return null;
  return (
    <BounceShield height={height}>
      <TabBarSuppressor />
    </BounceShield>
  );
}
