import { clsx } from 'clsx';
import { View } from 'react-native';

import { SUMMARY_MAX_SCALE, useIsResultCollapsed, useSummaryHeight } from '@/hooks/useResultLayout';

import { Button, type ButtonProps } from '../Button';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The result card while an input is missing. */
export function ResultPrompt({ prompt }: { prompt: string }) {
  const maxScale = useIsResultCollapsed() ? SUMMARY_MAX_SCALE : undefined;
  return (
    <View
      className="items-center justify-center gap-2 overflow-hidden rounded-[20px] px-5 py-3"
      style={{ minHeight: useSummaryHeight() }}
    >
      <View className="absolute inset-0 opacity-40">
        <GradientFill gradient="result" />
      </View>
      <Icon name="keypad-outline" size={24} color="accent" />
      <Text variant="heading" maxScale={maxScale} className="text-center">
        {prompt}
      </Text>
    </View>
  );
}

interface ResultErrorProps {
  title: string;
  /** Up to three lines, or two with an `action`. */
  message: string;
  /** A correction in one tap. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The result card when the inputs are valid but impossible. */
export function ResultError({ title, message, action }: ResultErrorProps) {
  const maxScale = useIsResultCollapsed() ? SUMMARY_MAX_SCALE : undefined;
  return (
    <View
      role="alert"
      className={clsx(
        'justify-center rounded-[20px] border border-danger bg-danger/20 px-4 py-2',
        action ? 'gap-1' : 'gap-1.5',
      )}
      style={{ minHeight: useSummaryHeight() }}
    >
      <View className="flex-row items-center gap-2">
        <Icon name="alert-circle" color="dangerText" />
        <Text variant="heading" color="dangerText" maxScale={maxScale} className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant={action ? 'caption' : 'body'} maxScale={maxScale}>
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          variant="inverted"
          size="small"
          maxScale={maxScale}
          className="mt-1 max-w-full self-start"
        />
      )}
    </View>
  );
}
