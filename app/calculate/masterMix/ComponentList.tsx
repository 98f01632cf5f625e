import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { useForm, useFormSelector } from '@/hooks/useForm';
import { findEmptyComponentField } from '@/lib/calculators/masterMix/componentForm';
import {
  createSplicePatch,
  getComponentCount,
  MAX_COMPONENT_COUNT,
} from '@/lib/calculators/masterMix/componentRows';

import { ComponentCard } from './ComponentCard';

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
        <ComponentCard key={index} index={index} />
      ))}
      <Button label="Add component" icon="add" variant="secondary" disabled={isFull} onPress={addComponent} />
      {isFull && <Notice>{`A mix can have up to ${MAX_COMPONENT_COUNT} components`}</Notice>}
    </View>
  );
}
