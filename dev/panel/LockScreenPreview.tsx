import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text, type TextProps } from '@/components/Text';
import type { ActivityTimer } from '@/lib/activity/activitySnapshot';
import { formatCountdown } from '@/lib/time/duration';

import type { LockScreenContent } from '../services/simulateLockScreen';

interface TimerRowProps extends Pick<TextProps, 'variant'> {
  timer: ActivityTimer;
  now: number;
}

function TimerRow({ timer, now, variant }: TimerRowProps) {
  return (
    <View testID="lock-screen-timer" className="shrink flex-row items-center justify-between gap-2">
      <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
        {timer.label}
      </Text>
      <Text variant={variant} color={timer.color} isNumeric className="shrink-0">
        {formatCountdown(Math.ceil((timer.endsAt - now) / 1000))}
      </Text>
    </View>
  );
}

interface LockScreenPreviewProps {
  content: LockScreenContent;
  now: number;
  onMove(offset: 1 | -1): void;
}

/** The layout of the iOS Live Activity. */
export function LockScreenPreview({ content: { step, timers }, now, onMove }: LockScreenPreviewProps) {
  const [soonestTimer, ...laterTimers] = timers;
  return (
    <View className="gap-1.5 rounded-3xl bg-background px-4 py-3">
      <View className="flex-row items-center justify-between gap-2">
        <View className="min-w-28 flex-1">
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {step?.caption ?? 'Meniscus'}
          </Text>
          <Text variant="label" color="accent">
            {step ? `Step ${step.number} of ${step.count}` : 'Timers'}
          </Text>
        </View>
        {soonestTimer && <TimerRow timer={soonestTimer} now={now} variant={step ? 'value' : 'display'} />}
      </View>
      {step && <Text variant="label">{step.text}</Text>}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {laterTimers.map((timer, index) => (
            <TimerRow key={index} timer={timer} now={now} variant="captionStrong" />
          ))}
        </View>
        {step && (
          <>
            <Button
              label="Back"
              aria-label="Back on the lock screen"
              variant="secondary"
              size="small"
              onPress={() => onMove(-1)}
            />
            <Button
              label="Next"
              aria-label="Next on the lock screen"
              size="small"
              className="w-24"
              onPress={() => onMove(1)}
            />
          </>
        )}
      </View>
    </View>
  );
}
