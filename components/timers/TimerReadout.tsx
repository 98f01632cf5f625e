import { View } from 'react-native';

import { useCountdown, useTimerTick } from '@/hooks/useCountdown';
import { useServices } from '@/hooks/useServices';
import { useIsLargeText } from '@/hooks/useViewport';
import { estimateWidthEm, fitFontSize } from '@/lib/fitFontSize';
import { formatCountdown } from '@/lib/time/duration';
import { formatElapsedTime, formatEndTime, getTimerColor } from '@/lib/timer/describeTimer';
import { getEndTime, getRemainingSec, type Timer } from '@/lib/timer/timer';

import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Countdown } from './Countdown';

const MINUTE_MS = 60_000;
const MIN_FONT_SIZE = 20;
const MAX_INLINE_LABEL_LENGTH = 28;
/** The digits are fitted to a fixed box, so that a longer time neither rewraps the name nor moves the buttons. */
const DIGIT_BOXES = {
  inline: { width: 156, height: 48, maxFontSize: 40 },
  stacked: { width: 256, height: 62, maxFontSize: 52 },
};

function FittedCountdown({ timer, isStacked }: { timer: Timer; isStacked: boolean }) {
  const { width, height, maxFontSize } = DIGIT_BOXES[isStacked ? 'stacked' : 'inline'];
  const fontSize = useTimerTick(timer, (now) => {
    const widthEm = estimateWidthEm(formatCountdown(getRemainingSec(timer, now)));
    return fitFontSize(widthEm, width, MIN_FONT_SIZE, maxFontSize);
  });
  return (
    <View className={isStacked ? 'justify-center' : 'items-end justify-center'} style={{ width, height }}>
      <Countdown
        timer={timer}
        variant="display"
        fontSize={fontSize}
        color={timer.state === 'paused' ? 'textMuted' : 'text'}
      />
    </View>
  );
}

function EndTime({ timer }: { timer: Timer }) {
  const { locale } = useServices();
  const minuteStart = useTimerTick(timer, (now) => now - (now % MINUTE_MS));
  return `Ends ${formatEndTime(getEndTime(timer), minuteStart, locale.getTimeFormat())}`;
}

function ElapsedTime({ timer }: { timer: Timer }) {
  return useTimerTick(timer, (now) => `Ended ${formatElapsedTime((now - getEndTime(timer)) / 1000)}`);
}

function RemainingBar({ timer }: { timer: Timer }) {
  const fraction = Math.min(1, useCountdown(timer) / timer.durationSec);
  return (
    <ProgressBar fraction={fraction} color={timer.state === 'paused' ? 'textMuted' : getTimerColor(timer)} />
  );
}

/** A timer's name, end time, digits and progress. */
export function TimerReadout({ timer }: { timer: Timer }) {
  const isStacked = useIsLargeText() || timer.label.length > MAX_INLINE_LABEL_LENGTH;
  return (
    <>
      <View className={isStacked ? undefined : 'flex-row items-center'}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <Text variant="heading" maxScale={1.6}>
            {timer.label}
          </Text>
          <Text variant="caption" color="textMuted" maxScale={isStacked ? 1.6 : 1} numberOfLines={1}>
            {timer.state === 'running' && <EndTime timer={timer} />}
            {timer.state === 'done' && <ElapsedTime timer={timer} />}
            {timer.state === 'paused' && 'Paused'}
          </Text>
        </View>
        <FittedCountdown timer={timer} isStacked={isStacked} />
      </View>
      <RemainingBar timer={timer} />
    </>
  );
}
