import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useActiveTimer, useActiveTimerIds } from '@/hooks/useTimers';
import { colors } from '@/lib/theme';
import { getTimerColor } from '@/lib/timer/describeTimer';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Countdown } from './Countdown';
import { QuickTimerSheet } from './QuickTimerSheet';
import { TimerSheet } from './TimerSheet';

const CHIP_CLASS_NAME = 'h-12 flex-row items-center gap-1.5 rounded-full border px-4';
const CHIP_TEXT = { variant: 'label', maxScale: 1.4 } as const;
const CONTENT_STYLE = { gap: 8, paddingHorizontal: 16 };

function TimerChip({ timerId, onOpen }: { timerId: string; onOpen(timerId: string): void }) {
  const timer = useActiveTimer(timerId);
  if (!timer) return null;
  const isDone = timer.state === 'done';
  const isPaused = timer.state === 'paused';
  const color = isPaused ? 'textMuted' : getTimerColor(timer);
  return (
    <Touchable
      accessibilityHint={isPaused ? 'Paused. Opens the timer’s controls' : 'Opens the timer’s controls'}
      className={CHIP_CLASS_NAME}
      style={{ borderColor: colors[color], backgroundColor: colors[isDone ? color : 'surface'] }}
      onPress={() => onOpen(timerId)}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : isPaused ? 'pause' : 'timer-outline'}
        size={18}
        color={isDone ? 'background' : color}
      />
      <Text {...CHIP_TEXT} color={isDone ? 'background' : 'text'} numberOfLines={1} className="max-w-[150px]">
        {timer.label}
      </Text>
      {isDone ? (
        <Text {...CHIP_TEXT} color="background">
          Done
        </Text>
      ) : (
        <Countdown {...CHIP_TEXT} timer={timer} color={color} />
      )}
    </Touchable>
  );
}

/** A row of constant height with a chip for each timer, and a last chip that starts a preset. It has its own side padding. */
export function TimerChipStrip() {
  const timerIds = useActiveTimerIds();
  const [openTimerId, setOpenTimerId] = useState<string | null>(null);
  const [arePresetsOpen, setArePresetsOpen] = useState(false);
  const listRef = useRef<FlatList<string>>(null);
  const closePresets = () => {
    setArePresetsOpen(false);
    // Reaching the last chip may have scrolled the soonest timer out of view.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };
  return (
    <View role="group" aria-label="Running timers" className="h-12">
      <FlatList
        ref={listRef}
        horizontal
        data={timerIds}
        keyExtractor={(timerId) => timerId}
        renderItem={({ item }) => <TimerChip timerId={item} onOpen={setOpenTimerId} />}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={
          <Touchable
            className={`${CHIP_CLASS_NAME} border-dashed border-border`}
            onPress={() => setArePresetsOpen(true)}
          >
            <Icon name="add" size={18} color="accent" />
            <Text {...CHIP_TEXT} color="accent">
              Quick timer
            </Text>
          </Touchable>
        }
      />
      {openTimerId !== null && <TimerSheet timerIds={[openTimerId]} onClose={() => setOpenTimerId(null)} />}
      {arePresetsOpen && <QuickTimerSheet onClose={closePresets} />}
    </View>
  );
}
