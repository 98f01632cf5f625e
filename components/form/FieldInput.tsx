import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

import type { FieldState } from '@/hooks/useField';
import { useForm, useFormSelector, useFormState } from '@/hooks/useForm';
import { useTextScale } from '@/hooks/useViewport';
import { estimateWidthEm, fitFontSize } from '@/lib/fitFontSize';
import { type FieldDefinition, getFieldEntry } from '@/lib/form/field';
import { colors, type TextVariant, typography } from '@/lib/theme';

import { useTextStyle } from '../Text';

const MIN_FONT_SIZE = 11;

interface FieldInputProps {
  field: FieldDefinition;
  state: FieldState;
  variant: TextVariant;
  alignment: 'left' | 'right';
}

/** A real text input with the system keyboard suppressed. The form store owns its text, selection and focus. */
export function FieldInput({ field, state: { isFocused, isMissing }, variant, alignment }: FieldInputProps) {
  const form = useForm();
  const inputRef = useRef<TextInput>(null);
  const text = useFormSelector((inputs) => getFieldEntry(inputs, field).text);
  const selection = useFormState((state) => (isFocused ? state.selection : undefined));
  const [width, setWidth] = useState(Infinity);
  const maxFontSize = typography[variant].size * Math.min(useTextScale(), typography[variant].maxScale);
  const fontSize = fitFontSize(estimateWidthEm(text), width, MIN_FONT_SIZE, maxFontSize);
  const placeholder = isMissing
    ? 'Required'
    : field.isOptional
      ? (field.placeholder ?? 'Optional')
      : undefined;
  const textStyle = useTextStyle(
    placeholder && text === '' ? { maxScale: 1.6 } : { variant, fontSize, isNumeric: true },
  );

  // Android hides the system keyboard only on an explicit blur. The following effect restores the focus.
  useEffect(() => {
    if (isFocused && Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isFocused]);

  // `selection` changes with each key, which returns the caret to an input that lost focus to another control.
  useEffect(() => {
    const input = inputRef.current;
    if (!input || input.isFocused() === isFocused) return;
    if (!isFocused) input.blur();
    else if (selection) input.focus();
  }, [isFocused, selection]);

  return (
    <TextInput
      ref={inputRef}
      testID={`input-${field.name}`}
      aria-label={field.symbol ? `${field.label} ${field.symbol}` : field.label}
      value={text}
      selection={selection}
      placeholder={placeholder}
      placeholderTextColor={isMissing ? colors.dangerText : colors.textMuted}
      selectionColor={colors.focus}
      inputMode="none"
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      className="min-h-11 min-w-11 flex-1 p-0 web:w-0 web:caret-focus web:outline-none"
      style={[textStyle, { textAlign: alignment }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      onFocus={() => form.focusField(field)}
      onBlur={() => form.blurField(field)}
      onChangeText={(nextText) => form.changeText(field, nextText)}
      onSelectionChange={({ nativeEvent }) => form.changeSelection(field, nativeEvent.selection)}
      onKeyPress={form.unlockSelection}
      onTouchStart={form.unlockSelection}
      onPointerDown={form.unlockSelection}
      onSubmitEditing={form.focusNextField}
    />
  );
}
