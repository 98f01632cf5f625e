import { useCopyText } from '@/hooks/useCopyText';
import { useForm, useFormSelector } from '@/hooks/useForm';
import type { FormInputs } from '@/lib/form/field';
import type { FormattedQuantity } from '@/lib/quantity/formatQuantity';

import { Pill } from '../Pill';
import { Text, type TextProps } from '../Text';
import { Touchable } from '../Touchable';
import { BLANK_VALUE, type ResultValue } from './Copyable';

interface BoundTextProps extends Pick<ResultValue, 'name'>, Pick<TextProps, 'variant' | 'color'> {
  /** Returns undefined while the result is blank. */
  selectValue(inputs: FormInputs): FormattedQuantity | undefined;
  isPill?: boolean;
}

function BoundText({ name, selectValue, variant = 'heading', color, isPill = false }: BoundTextProps) {
  const text = useFormSelector((inputs) => {
    const value = selectValue(inputs);
    return value && value.number + value.suffix;
  });
  const testID = text && `result-${name}`;
  if (isPill) return <Pill testID={testID} label={text ?? BLANK_VALUE} />;
  return (
    <Text testID={testID} variant={variant} color={text ? color : 'textMuted'} maxScale={1.6} isNumeric>
      {text ?? BLANK_VALUE}
    </Text>
  );
}

/** A copyable result in a long list. It reads the form itself, so a keystroke renders its text and not its row. */
export function BoundResult({
  label,
  className = 'items-center justify-center',
  ...textProps
}: BoundTextProps & { label: string; className?: string }) {
  const { source } = useForm();
  const copyText = useCopyText();
  const copyValue = () => {
    const value = textProps.selectValue(source.getInputs());
    if (value) void copyText(value.clipboardText);
  };
  return (
    <Touchable accessibilityHint={`Copies the ${label}`} className={className} onPress={copyValue}>
      <BoundText {...textProps} />
    </Touchable>
  );
}
