import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Countdown } from '@/components/timers/Countdown';
import { TimerSheet } from '@/components/timers/TimerSheet';
import { Touchable } from '@/components/Touchable';
import { useBounceGuard } from '@/hooks/useBounceGuard';
import { useStores } from '@/hooks/useStores';
import { colors } from '@/lib/theme';
import { formatCountdown, formatDuration } from '@/lib/time/duration';
import { getTimerColor } from '@/lib/timer/describeTimer';
import type { Timer } from '@/lib/timer/timer';

export const STEP_TIMER_HEIGHT = 76;

/** From 10 hours, a countdown has too many digits for the largest type. */
const WIDE_COUNTDOWN_SEC = 36_000;
const ROW_CLASS_NAME = 'flex-1 flex-row items-center gap-3 overflow-hidden rounded-[20px] px-4';

function StepCountdown({ timer, onPress }: { timer: Timer; onPress(): void }) {
  const isGuarded = useBounceGuard();
  const isPaused = timer.state === 'paused';
  const color = isPaused ? 'textMuted' : getTimerColor(timer);
  return (
    <Touchable
      accessibilityHint="Opens the timer’s controls"
      disabled={isGuarded}
      className={`${ROW_CLASS_NAME} border bg-surface`}
      style={{ borderColor: colors[color] }}
      onPress={onPress}
    >
      <Icon name={isPaused ? 'pause' : 'timer-outline'} size={26} color={color} />
      <View className="flex-1">
        <Text variant="heading" maxScale={1.3} numberOfLines={1}>
          {isPaused ? 'Paused' : timer.label}
        </Text>
      </View>
      <Countdown
        timer={timer}
        variant="display"
        fontSize={timer.durationSec < WIDE_COUNTDOWN_SEC ? 38 : 24}
        color={color}
      />
    </Touchable>
  );
}

interface StepTimerProps {
  runId: string;
  stepIndex: number;
  label: string;
  durationSec: number;
  startCount: number;
}

/** Start timer, or the countdown while the step's timer is running or paused. */
export function StepTimer({ runId, stepIndex, label, durationSec, startCount }: StepTimerProps) {
  const { runs, timers } = useStores();
  const timer = useStore(timers, ({ records }) =>
    records.findLast(
      (candidate) =>
        candidate.runId === runId &&
        candidate.stepIndex === stepIndex &&
        (candidate.state === 'running' || candidate.state === 'paused'),
    ),
  );
  const [openTimerId, setOpenTimerId] = useState<string | null>(null);
  const history = startCount === 0 ? '' : `Started ${startCount === 1 ? 'once' : `${startCount} times`}`;
  const maxScale = durationSec < WIDE_COUNTDOWN_SEC ? 1.25 : 1;
  const startTimer = () => {
    if (timers.startTimer({ label, durationSec, colorIndex: stepIndex, runId, stepIndex }))
      runs.recordTimerStart(stepIndex);
  };

  return (
    <View className="px-4" style={{ height: STEP_TIMER_HEIGHT }}>
      {timer ? (
        <StepCountdown timer={timer} onPress={() => setOpenTimerId(timer.id)} />
      ) : (
        <Touchable
          aria-label="Start timer"
          accessibilityHint={`${formatDuration(durationSec)}. ${history}`}
          className={ROW_CLASS_NAME}
          onPress={startTimer}
        >
          <GradientFill gradient="result" />
          <Icon name="play" size={24} />
          <View className="flex-1">
            <Text variant="headline" maxScale={maxScale}>
              Start timer
            </Text>
            {startCount > 0 && (
              <Text variant="caption" maxScale={1.25}>
                {history}
              </Text>
            )}
          </View>
          <Text variant="headline" isNumeric maxScale={maxScale}>
            {formatCountdown(durationSec)}
          </Text>
        </Touchable>
      )}
      {openTimerId !== null && <TimerSheet timerIds={[openTimerId]} onClose={() => setOpenTimerId(null)} />}
    </View>
  );
}
