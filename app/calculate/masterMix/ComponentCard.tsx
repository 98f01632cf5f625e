import { useState } from 'react';
import { View } from 'react-native';

import { FieldList } from '@/components/form/FieldList';
import { OptionControl } from '@/components/form/OptionControl';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useTouchBlocker } from '@/components/overlay/TapDebounce';
import { TextField } from '@/components/TextField';
import { useForm, useFormSelector } from '@/hooks/useForm';
import { useRevealedView } from '@/hooks/useRevealedView';
import { useStores } from '@/hooks/useStores';
import { useIsLargeText, useTextScale } from '@/hooks/useViewport';
import {
  findEmptyComponentField,
  getComponentModeGroup,
  getComponentName,
  getComponentNameKey,
  getDefaultComponentName,
  MAX_COMPONENT_NAME_LENGTH,
} from '@/lib/calculators/masterMix/componentForm';
import { planComponentRemoval } from '@/lib/calculators/masterMix/componentRows';
import { evaluateMasterMix } from '@/lib/calculators/masterMix/evaluateMasterMix';
import { listComponentFields } from '@/lib/calculators/masterMix/masterMixForm';

interface ComponentProps {
  index: number;
}

function NameField({ index }: ComponentProps) {
  const form = useForm();
  const nameKey = getComponentNameKey(index);
  const name = useFormSelector((inputs) => inputs[nameKey] ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useRevealedView(isFocused);
  const handleFocus = () => {
    form.closeKeypad();
    setIsFocused(true);
  };
  return (
    <View ref={viewRef} collapsable={false} className={useIsLargeText() ? 'w-full' : 'flex-1'}>
      <TextField
        testID={`input-${nameKey}`}
        label={`${getDefaultComponentName(index)} name`}
        isLabelHidden
        placeholder={getDefaultComponentName(index)}
        value={name}
        maxLength={MAX_COMPONENT_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        className="!px-3.5 !py-0"
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => form.source.updateInputs({ [nameKey]: text })}
      />
    </View>
  );
}

function RemoveButton({ index }: ComponentProps) {
  const form = useForm();
  const { toasts } = useStores();
  const blockLastTouch = useTouchBlocker();
  const removeComponent = () => {
    blockLastTouch();
    const inputs = form.source.getInputs();
    const { patch, createUndoPatch } = planComponentRemoval(inputs, index);
    const undoRemoval = () => {
      const undoPatch = createUndoPatch(form.source.getInputs());
      if (undoPatch) form.changeLayout(undoPatch, () => undefined);
      else toasts.showToast({ message: 'The mix has no room for another component', tone: 'error' });
    };
    form.changeLayout(patch, () => undefined);
    toasts.showToast({
      message: `${getComponentName(inputs, index)} removed`,
      tone: 'info',
      action: { label: 'Undo', onPress: undoRemoval },
    });
  };
  return (
    <IconButton icon="trash-outline" label={`Remove component ${index + 1}`} onPress={removeComponent} />
  );
}

function ComponentError({ index }: ComponentProps) {
  const message = useFormSelector((inputs) => {
    const outcome = evaluateMasterMix(inputs).components[index]?.outcome;
    return outcome?.status === 'impossible' ? outcome.message : null;
  });
  if (!message) return null;
  return (
    <View className="px-2 pb-1">
      <Notice tone="error">{message}</Notice>
    </View>
  );
}

export function ComponentCard({ index }: ComponentProps) {
  return (
    <View
      role="group"
      aria-label={getDefaultComponentName(index)}
      className="gap-1.5 rounded-[22px] border border-border bg-tabBar p-1.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <NameField index={index} />
        {/* Without a width, Yoga stretches the control's `grow` options over the whole row. */}
        <View className={useTextScale() > 1 ? 'w-32' : 'w-[105px]'}>
          <OptionControl
            group={getComponentModeGroup(index)}
            selectField={(inputs) => findEmptyComponentField(inputs, index)}
          />
        </View>
        <RemoveButton index={index} />
      </View>
      <FieldList getFields={(inputs) => listComponentFields(inputs)[index] ?? []} isCompact />
      <ComponentError index={index} />
    </View>
  );
}
