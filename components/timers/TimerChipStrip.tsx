import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { useActiveTimer, useActiveTimerIds } from '@/hooks/useTimers';
import { useTextScale, useViewport } from '@/hooks/useViewport';
import { colors } from '@/lib/theme';
import { formatCountdown } from '@/lib/time/duration';
import { getTimerColor } from '@/lib/timer/describeTimer';
import { isActiveTimer, type Timer } from '@/lib/timer/timer';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Countdown } from './Countdown';
import { QuickTimerSheet } from './QuickTimerSheet';
import { TimerSheet } from './TimerSheet';

const CHIP_CLASS_NAME = 'h-12 flex-row items-center justify-center gap-1.5 rounded-full border';
const CHIP_TEXT = { variant: 'label', maxScale: 1.4 } as const;
const COMPACT_CHIP_TEXT = { variant: 'label', maxScale: 1.1 } as const;
/** The mean advance width of a character in a chip, in points. */
const CHARACTER_WIDTH = 8.2;
/** A one-line chip's padding, icon and gaps. */
const CHIP_SPACING = 72;
/** The strip's padding and button. */
const RESERVED_WIDTH = 80;
const LIST_STYLE = { flexGrow: 0, borderRadius: 24 };
const CONTENT_STYLE = { gap: 8 };

interface TimerChipProps {
  timerId: string;
  /** Puts the name above the countdown, which about halves the width. */
  isCompact: boolean;
  onOpen(timerId: string): void;
}

function TimerChip({ timerId, isCompact, onOpen }: TimerChipProps) {
  const timer = useActiveTimer(timerId);
  if (!timer) return null;
  const isDone = timer.state === 'done';
  const isPaused = timer.state === 'paused';
  const color = isPaused ? 'textMuted' : getTimerColor(timer);
  const textProps = isCompact ? COMPACT_CHIP_TEXT : CHIP_TEXT;
  return (
    <Touchable
      accessibilityHint={isPaused ? 'Paused. Opens the timer’s controls' : 'Opens the timer’s controls'}
      className={`${CHIP_CLASS_NAME} px-4`}
      style={{ borderColor: colors[color], backgroundColor: colors[isDone ? color : 'surface'] }}
      onPress={() => onOpen(timerId)}
    >
      {(!isCompact || isDone || isPaused) && (
        <Icon
          name={isDone ? 'checkmark-circle' : isPaused ? 'pause' : 'timer-outline'}
          size={18}
          color={isDone ? 'background' : color}
        />
      )}
      <View className={isCompact ? 'items-center' : 'flex-row items-center gap-1.5'}>
        <Text
          {...textProps}
          variant={isCompact ? 'captionStrong' : 'label'}
          color={isDone ? 'background' : 'text'}
          numberOfLines={1}
          className={isCompact ? 'max-w-[90px]' : 'max-w-[150px]'}
        >
          {timer.label}
        </Text>
        {isDone ? (
          <Text {...textProps} color="background">
            Done
          </Text>
        ) : (
          <Countdown {...textProps} timer={timer} color={color} />
        )}
      </View>
    </Touchable>
  );
}

/** Returns true if one-line chips would overflow the strip. */
function useIsCompact(): boolean {
  const characterWidth = CHARACTER_WIDTH * Math.min(useTextScale(), CHIP_TEXT.maxScale);
  const availableWidth = useViewport().width - RESERVED_WIDTH;
  const estimateWidth = ({ label, durationSec }: Timer) =>
    CHIP_SPACING + (label + formatCountdown(durationSec)).length * characterWidth;
  return useStore(
    useStores().timers,
    ({ records }) =>
      records.filter(isActiveTimer).reduce((sum, timer) => sum + estimateWidth(timer), 0) > availableWidth,
  );
}

/** A row of constant height with a chip for each timer, and a fixed button that starts one. It has its own side padding. */
export function TimerChipStrip() {
  const timerIds = useActiveTimerIds();
  const hasTimers = timerIds.length > 0;
  const isCompact = useIsCompact();
  const [openTimerId, setOpenTimerId] = useState<string | null>(null);
  const [arePresetsOpen, setArePresetsOpen] = useState(false);
  const listRef = useRef<FlatList<string>>(null);
  const closePresets = () => {
    setArePresetsOpen(false);
    // A scrolled list would hide a new timer that ends soonest.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };
  return (
    <View
      role="group"
      aria-label="Running timers"
      className={clsx('h-12 flex-row px-4', hasTimers && 'gap-2')}
    >
      <FlatList
        ref={listRef}
        horizontal
        data={timerIds}
        keyExtractor={(timerId) => timerId}
        renderItem={({ item }) => <TimerChip timerId={item} isCompact={isCompact} onOpen={setOpenTimerId} />}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={LIST_STYLE}
        contentContainerStyle={CONTENT_STYLE}
      />
      <Touchable
        aria-label="Quick timer"
        className={clsx(CHIP_CLASS_NAME, 'border-dashed border-border', hasTimers ? 'w-12' : 'px-4')}
        onPress={() => setArePresetsOpen(true)}
      >
        <Icon name="add" size={hasTimers ? 24 : 18} color="accent" />
        {!hasTimers && (
          <Text {...CHIP_TEXT} color="accent">
            Quick timer
          </Text>
        )}
      </Touchable>
      {openTimerId !== null && <TimerSheet timerIds={[openTimerId]} onClose={() => setOpenTimerId(null)} />}
      {arePresetsOpen && <QuickTimerSheet onClose={closePresets} />}
    </View>
  );
}
