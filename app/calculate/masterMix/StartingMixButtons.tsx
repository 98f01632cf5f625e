import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlay/Dialog';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useIsLargeText } from '@/hooks/useViewport';
import {
  createStartingMixPatch,
  hasOwnComponents,
  STARTING_MIXES,
  type StartingMix,
} from '@/lib/calculators/masterMix/startingMixes';

export function StartingMixButtons() {
  const form = useForm();
  const isLargeText = useIsLargeText();
  const [pendingMix, setPendingMix] = useState<StartingMix | null>(null);
  const applyMix = (mix: StartingMix) =>
    form.changeLayout(createStartingMixPatch(form.source.getInputs(), mix));
  const selectMix = (mix: StartingMix) =>
    hasOwnComponents(form.source.getInputs()) ? setPendingMix(mix) : applyMix(mix);
  return (
    <View className="flex-row items-center gap-1.5">
      {!isLargeText && (
        <Text variant="caption" color="textMuted" className="px-1">
          Start from
        </Text>
      )}
      {STARTING_MIXES.map((mix) => (
        <Button
          key={mix.label}
          label={mix.label}
          variant="secondary"
          size="small"
          maxScale={1.3}
          className="shrink grow"
          onPress={() => selectMix(mix)}
        />
      ))}
      {pendingMix && (
        <Dialog
          title="Replace your components?"
          message={`${pendingMix.label} has its own components, reaction volume and template volume.`}
          actions={[{ label: 'Replace', variant: 'danger', onPress: () => applyMix(pendingMix) }]}
          onClose={() => setPendingMix(null)}
        />
      )}
    </View>
  );
}
