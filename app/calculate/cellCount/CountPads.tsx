import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, type StoreApi, useStore } from 'zustand';

import { GradientFill } from '@/components/GradientFill';
import { Text } from '@/components/Text';
import { useForm, useFormSelector } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useViewport } from '@/hooks/useViewport';
import { type CellKind, readCountDraft } from '@/lib/calculators/cellCount/countDraft';

/** Trypan blue leaves a live cell clear and fills a dead one. Live is wider, since it takes most taps. */
const PADS = {
  live: { label: 'Live', className: 'flex-[3]', cellClassName: 'bg-transparent' },
  dead: { label: 'Dead', className: 'flex-[2]', cellClassName: 'bg-text' },
};

const UNREACHABLE_DISTANCE = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function PadTally({ kind }: { kind: CellKind }) {
  const tally = useFormSelector((inputs) => {
    const { squares, currentIndex } = readCountDraft(inputs);
    return squares[currentIndex]?.[kind] ?? 0;
  });
  const fontSize = useViewport().height < 700 ? 46 : 68;
  return (
    <Text variant="display" fontSize={fontSize * Math.min(1, 2.5 / String(tally).length)} isNumeric>
      {tally}
    </Text>
  );
}

/** Reads its own store, so that a press does not render the gesture detector. */
function PressHighlight({ pressStore }: { pressStore: StoreApi<boolean> }) {
  return (
    <View className={clsx('absolute inset-0', useStore(pressStore) ? 'bg-text/20' : 'bg-transparent')} />
  );
}

function CountPad({ kind }: { kind: CellKind }) {
  const form = useForm();
  const { cellCounter } = useStores();
  const [pressStore] = useState(() => createStore(() => false));
  const { label, className, cellClassName } = PADS[kind];
  const countCell = () => {
    form.closeKeypad();
    cellCounter.countCell(kind);
  };
  // Two `Pressable`s share one responder, and a tap gesture ends with its first finger, so either would lose the
  // second thumb. A pan that never activates reports every touch-down, however long or far the others press.
  const gesture = Gesture.Pan()
    .minDistance(UNREACHABLE_DISTANCE)
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => changedTouches.forEach(countCell))
    .onBegin(() => pressStore.setState(true))
    .onFinalize(() => pressStore.setState(false));
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={countCell}
        className={clsx('items-center justify-center overflow-hidden rounded-3xl', className)}
      >
        <GradientFill gradient={kind} direction="vertical" />
        <PressHighlight pressStore={pressStore} />
        <View className={clsx('h-7 w-7 rounded-full border-2 border-text', cellClassName)} />
        <PadTally kind={kind} />
        <Text variant="title" maxScale={1.3}>
          {label}
        </Text>
      </View>
    </GestureDetector>
  );
}

export function CountPads() {
  return (
    <View className="flex-1 flex-row gap-2 px-4">
      <CountPad kind="live" />
      <CountPad kind="dead" />
    </View>
  );
}
