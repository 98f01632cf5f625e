import { clsx } from 'clsx';
import { View } from 'react-native';

import { useIsLargeText, useViewport } from '@/hooks/useViewport';
import type { OptionGroup } from '@/lib/form/optionGroup';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** More options than this take two rows in a narrow column or with large text. */
const MAX_NARROW_OPTION_COUNT = 5;

interface SegmentedControlProps<Value extends string> {
  group: Omit<OptionGroup<Value>, 'defaultValue'>;
  selectedValue: Value;
  onSelect(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  group,
  selectedValue,
  onSelect,
  className,
}: SegmentedControlProps<Value>) {
  const { width, isWide } = useViewport();
  const isNarrow = useIsLargeText() || (isWide ? width / 2 : width) < 375;
  const isWrapped = isNarrow && group.options.length > MAX_NARROW_OPTION_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={group.label}
      className={clsx('flex-row rounded-[14px] bg-surface', isWrapped && 'flex-wrap', className)}
    >
      {group.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          testID={`option-${group.name}-${value}`}
          className={clsx('grow p-[3px]', isWrapped && 'basis-1/4')}
          onPress={() => value !== selectedValue && onSelect(value)}
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-[11px] px-1.5',
              value === selectedValue ? 'bg-primary' : 'bg-transparent',
            )}
          >
            <Text variant="label" color={value === selectedValue ? 'text' : 'textMuted'} maxScale={1.4}>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
