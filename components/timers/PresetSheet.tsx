import { useState } from 'react';
import { View } from 'react-native';

import { useDraftForm } from '@/hooks/useDraftForm';
import { FormContext, useForm, useIsKeypadOpen } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { selectColorIndex } from '@/lib/timer/selectColorIndex';
import { createPresetRequest, type PresetDraft, type QuickPreset } from '@/lib/timer/preset';
import { createPresetInputs, DURATION_FIELDS, MINUTES_FIELD, readPresetInputs } from '@/lib/timer/presetForm';

import { Button } from '../Button';
import { Keypad } from '../form/Keypad';
import { DiscardDialog } from '../overlay/DiscardDialog';
import { Sheet } from '../overlay/Sheet';
import { DurationFields, NameField } from './PresetFields';
import { PresetPosition } from './PresetPosition';

const EMPTY_DRAFT: PresetDraft = { name: '', durationSec: 0 };
const ACTION_PROPS = { className: 'flex-1', maxScale: 1.3 };

function DurationKeypad() {
  const form = useForm();
  return useIsKeypadOpen() && <Keypad isDonePrimary={false} onDone={form.closeKeypad} />;
}

interface PresetSheetProps {
  /** The preset to edit. Without one, the sheet saves a new preset or starts a one-off timer. */
  preset?: QuickPreset;
  onClose(): void;
}

export function PresetSheet({ preset, onClose }: PresetSheetProps) {
  const { presets, timers } = useStores();
  const initialInputs = createPresetInputs(preset ?? EMPTY_DRAFT);
  const form = useDraftForm(DURATION_FIELDS, initialInputs, preset ? undefined : MINUTES_FIELD);
  const [isRejected, setIsRejected] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitDraft = (applyDraft: (draft: PresetDraft) => void) => {
    const reading = readPresetInputs(form.source.getInputs());
    if (!reading.ok) return setIsRejected(true);
    applyDraft(reading.draft);
    onClose();
  };
  const saveDraft = (draft: PresetDraft) =>
    preset ? presets.updatePreset(preset.id, draft) : presets.addPreset(draft);
  const startDraft = (draft: PresetDraft) => {
    const colorIndex = selectColorIndex([...presets.getState().records, ...timers.getState().records]);
    timers.startTimer(createPresetRequest({ ...draft, colorIndex }));
  };
  const deletePreset = ({ id }: QuickPreset) => {
    presets.deletePreset(id);
    onClose();
  };
  const requestClose = () => {
    const inputs = form.source.getInputs();
    const hasChanges = Object.entries(initialInputs).some(([key, text]) => inputs[key] !== text);
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  };

  const footer = (
    <FormContext value={form}>
      <DurationKeypad />
      <View className="flex-row gap-2 pt-1">
        {preset ? (
          <>
            <Button
              {...ACTION_PROPS}
              label="Delete"
              variant="destructive"
              onPress={() => deletePreset(preset)}
            />
            <Button {...ACTION_PROPS} label="Save" onPress={() => submitDraft(saveDraft)} />
          </>
        ) : (
          <>
            <Button
              {...ACTION_PROPS}
              label="Save preset"
              variant="secondary"
              onPress={() => submitDraft(saveDraft)}
            />
            <Button {...ACTION_PROPS} label="Start" icon="play" onPress={() => submitDraft(startDraft)} />
          </>
        )}
      </View>
    </FormContext>
  );
  return (
    <>
      <Sheet title={preset ? 'Edit quick timer' : 'New timer'} footer={footer} onClose={requestClose}>
        <FormContext value={form}>
          <NameField />
          <DurationFields isRequired={isRejected} />
          {preset && <PresetPosition presetId={preset.id} />}
        </FormContext>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
