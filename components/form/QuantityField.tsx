import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useField } from '@/hooks/useField';
import { useForm } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useViewport';
import type { FieldDefinition } from '@/lib/form/field';

import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { FieldInput } from './FieldInput';
import { UnitPicker } from './UnitPicker';

interface QuantityFieldProps {
  field: FieldDefinition;
  /** Puts the label above the input, so that two fields fit in a row. */
  isCompact?: boolean;
  /** A compact field a third of a phone wide. It has no room for its error. */
  isNarrow?: boolean;
  /** If false, the parent must show the field's error. */
  showsError?: boolean;
}

function FieldLabel({ field, isCompact }: QuantityFieldProps) {
  const form = useForm();
  return (
    // The input carries the accessible name; this only extends its touch target.
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="shrink justify-center self-stretch"
      onPress={() => form.focusField(field)}
    >
      <Text variant={isCompact ? 'caption' : 'label'} color={isCompact ? 'textMuted' : 'text'} maxScale={1.6}>
        {field.label}
        {field.symbol && <Text variant="caption" color="textMuted" maxScale={1.6}>{` ${field.symbol}`}</Text>}
      </Text>
    </Pressable>
  );
}

/** A number and its unit, entered on the app's keypad. */
export function QuantityField({
  field,
  isNarrow = false,
  isCompact = isNarrow,
  showsError = !isNarrow,
}: QuantityFieldProps) {
  const state = useField(field);
  const isStacked = useIsLargeText() || isCompact;
  const label = <FieldLabel field={field} isCompact={isCompact} />;
  return (
    <FieldFrame field={field} state={state} showsError={showsError}>
      {isStacked && <View className={clsx('-mb-2 pt-2', isNarrow ? 'pl-2.5' : 'px-3.5')}>{label}</View>}
      <View
        className={clsx(
          'flex-row items-center pr-1.5',
          isNarrow ? 'pl-2.5' : 'pl-3.5',
          isCompact ? 'gap-1' : 'gap-3 py-1.5',
        )}
      >
        {!isStacked && label}
        <FieldInput
          field={field}
          state={state}
          variant={isCompact ? 'heading' : 'value'}
          alignment={isStacked ? 'left' : 'right'}
        />
        <UnitPicker field={field} unit={state.unit} isCompact={isCompact} />
      </View>
    </FieldFrame>
  );
}
