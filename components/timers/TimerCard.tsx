import { useState } from 'react';
import { View } from 'react-native';

import { useActiveTimer } from '@/hooks/useTimers';
import { colors } from '@/lib/theme';
import { getTimerColor } from '@/lib/timer/describeTimer';

import { Card } from '../Card';
import { Text } from '../Text';
import { TimerControls } from './TimerControls';
import { TimerReadout } from './TimerReadout';

interface TimerCardProps {
  timerId: string;
  onInteraction?(): void;
}

/** A timer and its controls. A cancelled or dismissed timer leaves an outline of the same height. */
export function TimerCard({ timerId, onInteraction }: TimerCardProps) {
  const timer = useActiveTimer(timerId);
  const [height, setHeight] = useState<number>();
  if (!timer) {
    return (
      <View
        className="items-center justify-center rounded-2xl border border-dashed border-border"
        style={{ height }}
      >
        <Text color="textMuted">Timer removed</Text>
      </View>
    );
  }
  return (
    <Card
      role="group"
      aria-label={timer.label}
      className="gap-2.5 p-3.5 pt-3"
      style={timer.state === 'done' ? { borderColor: colors[getTimerColor(timer)] } : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <TimerReadout timer={timer} />
      <TimerControls timer={timer} onInteraction={onInteraction} />
    </Card>
  );
}
