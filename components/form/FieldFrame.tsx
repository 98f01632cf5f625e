import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FieldState } from '@/hooks/useField';
import { useForm } from '@/hooks/useForm';
import { useRevealedView } from '@/hooks/useRevealedView';
import type { FieldDefinition } from '@/lib/form/field';

import { Button } from '../Button';
import { Notice } from '../Notice';

interface FieldFrameProps {
  field: FieldDefinition;
  state: FieldState;
  showsError: boolean;
  children: ReactNode;
}

/** The card around a field, with its focus ring, its error, and the choice between two readings of ambiguous text. */
export function FieldFrame({
  field,
  state: { ambiguity, isFocused, isMissing, errorMessage },
  showsError,
  children,
}: FieldFrameProps) {
  const form = useForm();
  const frameRef = useRevealedView(isFocused, ambiguity !== null);

  const restingBorder = isMissing || errorMessage ? 'border-dangerText' : 'border-border';
  return (
    <View
      ref={frameRef}
      className={clsx(
        'grow rounded-2xl border bg-surface',
        isFocused && !errorMessage ? 'border-focus' : restingBorder,
      )}
    >
      {children}
      {showsError && errorMessage && (
        <View className="px-3.5 pb-2.5">
          <Notice tone="error">{errorMessage}</Notice>
        </View>
      )}
      {ambiguity && (
        <View className="gap-2 px-3.5 pb-2.5">
          <Notice tone="warning">{`${ambiguity.numberText} can be read two ways. Which one?`}</Notice>
          <View className="flex-row flex-wrap gap-2">
            {ambiguity.readings.map((text) => (
              <Button
                key={text}
                label={text}
                variant="secondary"
                size="small"
                className="grow"
                onPress={() => form.setEntry(field, { text, unit: ambiguity.unit, knownSeparator: '.' })}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
