import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { useForm, useFormSelector, useFormState } from '@/hooks/useForm';
import { useIsRowInView } from '@/hooks/useIsRowInView';
import { findEmptyComponentField } from '@/lib/calculators/masterMix/componentForm';
import {
  createSplicePatch,
  getComponentCount,
  MAX_COMPONENT_COUNT,
} from '@/lib/calculators/masterMix/componentRows';

import { ComponentCard } from './ComponentCard';

const ESTIMATED_CARD_HEIGHT = 128;
const MOUNT_MARGIN = 400;

/** Mounts a card only while it is near the screen or focused, because 90 text inputs slow down every keystroke. */
function ComponentSlot({ index }: { index: number }) {
  const slotRef = useRef<View>(null);
  const isInView = useIsRowInView(slotRef, index, MOUNT_MARGIN);
  const isFocused = useFormState(({ focusedField }) => focusedField?.name.endsWith(`-${index}`) ?? false);
  const [height, setHeight] = useState(ESTIMATED_CARD_HEIGHT);
  return (
    <View ref={slotRef} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
      {isInView || isFocused ? <ComponentCard index={index} /> : <View style={{ height }} />}
    </View>
  );
}

export function ComponentList() {
  const form = useForm();
  const componentCount = useFormSelector(getComponentCount);
  const isFull = componentCount === MAX_COMPONENT_COUNT;
  const addComponent = () =>
    form.changeLayout(createSplicePatch(form.source.getInputs(), componentCount, 0, [{}]), (inputs) =>
      findEmptyComponentField(inputs, componentCount),
    );
  return (
    <View className="gap-2 py-1.5">
      <SectionLabel>Components</SectionLabel>
      {Array.from({ length: componentCount }, (_, index) => (
        <ComponentSlot key={index} index={index} />
      ))}
      <Button label="Add component" icon="add" variant="secondary" disabled={isFull} onPress={addComponent} />
      {isFull && <Notice>{`A mix can have up to ${MAX_COMPONENT_COUNT} components`}</Notice>}
    </View>
  );
}
