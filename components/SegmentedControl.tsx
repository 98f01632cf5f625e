import { clsx } from 'clsx';
import { View } from 'react-native';

import type { OptionGroup } from '@/lib/form/optionGroup';

import { Text } from './Text';
import { Touchable } from './Touchable';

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
  return (
    <View
      role="radiogroup"
      aria-label={group.label}
      className={clsx('flex-row rounded-[14px] bg-surface', className)}
    >
      {group.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          testID={`option-${group.name}-${value}`}
          className="grow p-[3px]"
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
