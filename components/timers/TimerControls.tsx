import { View } from 'react-native';

import { useStores } from '@/hooks/useStores';
import { useTextScale } from '@/hooks/useViewport';
import { getTimerColor } from '@/lib/timer/describeTimer';
import type { Timer } from '@/lib/timer/timer';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { useTouchBlocker } from '../overlay/TapDebounce';
import { Text } from '../Text';

const MAX_TEXT_SCALE = 1.2;

const SLOT_STYLES = {
  wide: { flex: 6, paddingLeft: 2, paddingRight: 2 },
  narrow: { flex: 5, paddingLeft: 2, paddingRight: 2 },
};

interface TimerControlsProps {
  timer: Timer;
  /** Called when a button is touched, and again before its action changes the timer. */
  onInteraction?(): void;
}

/** Three slots that keep their positions in every state, so that a timer's expiry cannot redirect a tap. */
export function TimerControls({ timer, onInteraction }: TimerControlsProps) {
  const { timers } = useStores();
  const blockLastTouch = useTouchBlocker();
  const hasIcon = useTextScale() <= 1;
  const isDone = timer.state === 'done';
  const isPaused = timer.state === 'paused';
  const togglePause = (timerId: string) => {
    blockLastTouch();
    if (isPaused) timers.resumeTimer(timerId);
    else timers.pauseTimer(timerId);
  };
  const getButtonProps = (applyAction: (timerId: string) => void) => ({
    maxScale: MAX_TEXT_SCALE,
    style: SLOT_STYLES.narrow,
    onPressIn: onInteraction,
    onPress() {
      onInteraction?.();
      applyAction(timer.id);
    },
  });
  return (
    <View className="flex-row gap-2">
      {isDone ? (
        <View className="flex-row items-center justify-center gap-1.5" style={SLOT_STYLES.wide}>
          <Icon name="checkmark-circle" color={getTimerColor(timer)} />
          <Text variant="heading" color={getTimerColor(timer)} maxScale={MAX_TEXT_SCALE}>
            Done
          </Text>
        </View>
      ) : (
        <Button
          {...getButtonProps(togglePause)}
          label={isPaused ? 'Resume' : 'Pause'}
          icon={hasIcon ? (isPaused ? 'play' : 'pause') : undefined}
          variant={isPaused ? 'primary' : 'secondary'}
          style={SLOT_STYLES.wide}
        />
      )}
      <Button {...getButtonProps(timers.extendTimer)} label="+1 min" variant="secondary" />
      <Button
        {...getButtonProps(isDone ? timers.dismissTimer : timers.cancelTimer)}
        label={isDone ? 'Dismiss' : 'Cancel'}
        variant={isDone ? 'inverted' : 'destructive'}
      />
    </View>
  );
}
