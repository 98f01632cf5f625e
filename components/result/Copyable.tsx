import type { ReactNode } from 'react';

import { useCopyText } from '@/hooks/useCopyText';
import type { FormattedQuantity } from '@/lib/quantity/formatQuantity';
import type { TextVariant } from '@/lib/theme';

import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const BLANK_VALUE = '—';

export interface ResultValue {
  /** The test ID is `result-<name>`. */
  name: string;
  label: string;
  value: FormattedQuantity;
}

/** A control that copies the number of a result. */
export function Copyable({
  label,
  value,
  className = 'justify-center',
  children,
}: Omit<ResultValue, 'name'> & { className?: string; children: ReactNode }) {
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={`Copy ${label}: ${value.text}`}
      className={className}
      onPress={() => copyText(value.clipboardText)}
    >
      {children}
    </Touchable>
  );
}

/** A result within a sentence or a table. */
export function CopyableText({
  name,
  label,
  value,
  variant = 'headline',
  maxScale,
}: ResultValue & { variant?: TextVariant; maxScale?: number }) {
  return (
    <Copyable label={label} value={value}>
      <Text testID={`result-${name}`} variant={variant} maxScale={maxScale} isNumeric>
        {value.number + value.suffix}
      </Text>
    </Copyable>
  );
}

export function CopyablePill({ name, label, value }: ResultValue) {
  return (
    <Copyable label={label} value={value} className="items-end justify-center">
      <Pill testID={`result-${name}`} label={value.number + value.suffix} />
    </Copyable>
  );
}
