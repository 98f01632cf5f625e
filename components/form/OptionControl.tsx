import { View } from 'react-native';

import { useForm, useFormSelector } from '@/hooks/useForm';
import { getSelectedOption, type OptionGroup } from '@/lib/form/optionGroup';
import type { FocusSelector } from '@/stores/form/formStore';

import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

interface OptionControlProps {
  group: OptionGroup<string>;
  showsLabel?: boolean;
  /** Chooses the field to focus after a change. See `FormStore.changeLayout`. */
  selectField?: FocusSelector;
}

/** A segmented control bound to one option group of the form. */
export function OptionControl({ group, showsLabel = false, selectField }: OptionControlProps) {
  const form = useForm();
  const selectedValue = useFormSelector((inputs) => getSelectedOption(inputs, group));
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {showsLabel && (
        <Text aria-hidden variant="caption" color="textMuted" maxScale={1.6} className="pl-1">
          {group.label}
        </Text>
      )}
      <SegmentedControl
        group={group}
        selectedValue={selectedValue}
        onSelect={(value) => form.changeLayout({ [group.name]: value }, selectField)}
        className="shrink grow"
      />
    </View>
  );
}
