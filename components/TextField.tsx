import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/lib/theme';

import { Notice } from './Notice';
import { Text, useTextStyle } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** A text input on the system keyboard, for names and notes. Numbers use `QuantityField`. */
export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  className,
  ...props
}: TextFieldProps) {
  const textStyle = useTextStyle({ variant: 'heading' });
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textMuted" className="px-1">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.focus}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-h-11 rounded-2xl border border-border bg-background px-4 py-3 focus:border-focus web:outline-none',
          className,
        )}
        style={textStyle}
        {...props}
      />
      {errorMessage !== undefined && <Notice tone="error">{errorMessage}</Notice>}
    </View>
  );
}
