import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { FormContext, useForm } from '@/hooks/useForm';
import { SCROLL_STEP, useIsRowInView } from '@/hooks/useIsRowInView';

/** One row of a long result. On screen it follows every keystroke; off screen it catches up when typing pauses. */
export function ResultRow({
  index,
  className,
  children,
}: {
  index: number;
  className: string;
  children: ReactNode;
}) {
  const form = useForm();
  const rowRef = useRef<View>(null);
  const isInView = useIsRowInView(rowRef, index, SCROLL_STEP);
  return (
    <View ref={rowRef} collapsable={false} className={className}>
      <FormContext value={isInView ? form : { ...form, source: form.debouncedSource }}>
        {children}
      </FormContext>
    </View>
  );
}
