import { clsx } from 'clsx';
import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { FieldState } from '@/hooks/useField';
import { useForm } from '@/hooks/useForm';
import type { FieldDefinition } from '@/lib/form/field';

import { Button } from '../Button';
import { Notice } from '../Notice';

/** Receives the view of the focused field, so that a scrolling layout can keep it visible. */
export const RevealFieldContext = createContext<((fieldView: View) => void) | null>(null);

interface FieldFrameProps {
  field: FieldDefinition;
  state: FieldState;
  children: ReactNode;
}

/** The card around a field, with its focus ring, its error, and the choice between two readings of ambiguous text. */
export function FieldFrame({
  field,
  state: { reading, isFocused, isMissing, errorMessage },
  children,
}: FieldFrameProps) {
  const form = useForm();
  const revealField = useContext(RevealFieldContext);
  const frameRef = useRef<View>(null);
  const isAmbiguous = reading.status === 'ambiguous';

  useEffect(() => {
    if (isFocused && frameRef.current) revealField?.(frameRef.current);
  }, [isFocused, isAmbiguous, revealField]);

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
      {errorMessage && (
        <View className="px-3.5 pb-2.5">
          <Notice tone="error">{errorMessage}</Notice>
        </View>
      )}
      {isAmbiguous && (
        <View className="gap-2 px-3.5 pb-2.5">
          <Notice tone="warning">{`${reading.numberText} can be read two ways. Which one?`}</Notice>
          <View className="flex-row flex-wrap gap-2">
            {reading.readings.map((text) => (
              <Button
                key={text}
                label={text}
                variant="secondary"
                size="small"
                className="grow"
                onPress={() => form.setEntry(field, { text, unit: reading.unit, knownSeparator: '.' })}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
