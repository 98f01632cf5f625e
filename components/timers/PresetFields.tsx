import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useField } from '@/hooks/useField';
import { useForm, useFormInputs, useFormSelector } from '@/hooks/useForm';
import type { FieldDefinition } from '@/lib/form/field';
import { formatDuration } from '@/lib/time/duration';
import {
  DEFAULT_NAME,
  HOURS_FIELD,
  MAX_NAME_LENGTH,
  MINUTES_FIELD,
  readPresetInputs,
  SECONDS_FIELD,
} from '@/lib/timer/presetForm';

import { FieldInput } from '../form/FieldInput';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TextField } from '../TextField';

export function NameField() {
  const form = useForm();
  const name = useFormSelector((inputs) => inputs.name);
  return (
    <TextField
      label="Name"
      value={name}
      placeholder={DEFAULT_NAME}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      enterKeyHint="done"
      onFocus={form.closeKeypad}
      onChangeText={(text) => form.source.updateInputs({ name: text })}
    />
  );
}

/** An empty field counts as zero, and is too narrow for its error, which `DurationSummary` shows. */
function DurationField({ field, unit }: { field: FieldDefinition; unit: string }) {
  const form = useForm();
  const state = useField(field);
  const restingBorder = state.errorMessage ? 'border-dangerText' : 'border-border';
  return (
    // The input carries the accessible name; this only extends its touch target.
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={clsx(
        'h-16 flex-1 flex-row items-center gap-1.5 rounded-2xl border pl-1.5 pr-3',
        state.isFocused ? 'border-focus bg-surfaceSelected' : [restingBorder, 'bg-surface'],
      )}
      onPress={() => form.focusField(field)}
    >
      <FieldInput field={field} state={{ ...state, isMissing: false }} variant="value" alignment="right" />
      <Text aria-hidden variant="label" color="textMuted" maxScale={1.2}>
        {unit}
      </Text>
    </Pressable>
  );
}

function DurationSummary({ isRequired }: { isRequired: boolean }) {
  const reading = readPresetInputs(useFormInputs());
  if (reading.ok) return <Notice>{`Rings after ${formatDuration(reading.draft.durationSec)}`}</Notice>;
  return <Notice tone={reading.isEmpty && !isRequired ? 'info' : 'error'}>{reading.message}</Notice>;
}

/** Hours, minutes and seconds above their sum. While `isRequired`, an empty duration is an error. */
export function DurationFields({ isRequired }: { isRequired: boolean }) {
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <DurationField field={HOURS_FIELD} unit="h" />
        <DurationField field={MINUTES_FIELD} unit="min" />
        <DurationField field={SECONDS_FIELD} unit="s" />
      </View>
      <DurationSummary isRequired={isRequired} />
    </View>
  );
}
