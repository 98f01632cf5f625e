import { useCountdown } from '@/hooks/useCountdown';
import { formatCountdown } from '@/lib/time/duration';
import type { Timer } from '@/lib/timer/timer';

import { Text, type TextProps } from '../Text';

/** The time that `timer` has left. Each second renders this text and nothing around it. */
export function Countdown({ timer, ...textProps }: TextProps & { timer: Timer }) {
  const remainingSec = useCountdown(timer);
  return (
    <Text testID="timer-remaining" isNumeric {...textProps}>
      {formatCountdown(remainingSec)}
    </Text>
  );
}
