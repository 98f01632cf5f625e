import { clsx } from 'clsx';
import { View } from 'react-native';

import { useIsLargeText, useTextScale, useViewport } from '@/hooks/useViewport';
import type { OptionGroup } from '@/lib/form/optionGroup';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** More options than this take smaller labels in a narrow column, and two rows if those do not fit either. */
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
  const textScale = useTextScale();
  const columnWidth = isWide ? width / 2 : width;
  const isDense = (useIsLargeText() || columnWidth < 375) && group.options.length > MAX_NARROW_OPTION_COUNT;
  const isWrapped = isDense && (textScale > 1 || columnWidth < 360);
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
              'grow items-center justify-center rounded-[11px]',
              isDense ? 'px-0.5' : 'px-1.5',
              value === selectedValue ? 'bg-primary' : 'bg-transparent',
            )}
          >
            <Text
              variant={isDense && !isWrapped ? 'captionStrong' : 'label'}
              color={value === selectedValue ? 'text' : 'textMuted'}
              maxScale={1.4}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
