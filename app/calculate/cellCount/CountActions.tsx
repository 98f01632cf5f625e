import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/overlay/Dialog';
import { useTouchBlocker } from '@/components/overlay/TapDebounce';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useTextScale } from '@/hooks/useViewport';
import { listUntappedSquares } from '@/lib/calculators/cellCount/countDraft';
import { evaluateCellCount } from '@/lib/calculators/cellCount/evaluateCellCount';

import { useIsCountSaved } from './useIsCountSaved';

const BUTTON_PROPS = { size: 'large', maxScale: 1.2 } as const;

function UntappedSquaresDialog({ indexes, onClose }: { indexes: readonly number[]; onClose(): void }) {
  const { cellCounter } = useStores();
  const squareNumbers = indexes.map((index) => index + 1).join(', ');
  return (
    <Dialog
      title={`No taps in ${indexes.length === 1 ? 'square' : 'squares'}\u00A0${squareNumbers}`}
      message="Empty squares count as 0. Leave out any that you skipped."
      actions={[
        { label: 'Leave out', onPress: () => cellCounter.saveCount() },
        { label: 'Count as 0', variant: 'secondary', onPress: () => cellCounter.saveCount(indexes) },
      ]}
      onClose={onClose}
    />
  );
}

/** Save, which turns into the way to Cell seeding until the count changes again. */
function SaveButton({ onSeed }: { onSeed(): void }) {
  const form = useForm();
  const { cellCounter, toasts } = useStores();
  const isSaved = useIsCountSaved();
  const [untappedIndexes, setUntappedIndexes] = useState<readonly number[]>([]);
  const blockLastTouch = useTouchBlocker();
  const saveCount = () => {
    blockLastTouch();
    const inputs = form.source.getInputs();
    const outcome = evaluateCellCount(inputs);
    if (outcome.status !== 'solved') {
      toasts.showToast({
        message: outcome.status === 'incomplete' ? outcome.prompt : 'Count some cells first',
        tone: 'info',
      });
      return;
    }
    const indexes = listUntappedSquares(inputs);
    if (indexes.length > 0) setUntappedIndexes(indexes);
    else cellCounter.saveCount();
  };
  return (
    <>
      <Button
        {...BUTTON_PROPS}
        label={isSaved ? 'Seed cells' : 'Save'}
        className="w-1/4 !py-0"
        onPress={isSaved ? onSeed : saveCount}
      />
      {untappedIndexes.length > 0 && (
        <UntappedSquaresDialog indexes={untappedIndexes} onClose={() => setUntappedIndexes([])} />
      )}
    </>
  );
}

export function CountActions({ onSeed }: { onSeed(): void }) {
  const { cellCounter } = useStores();
  const undoIcon = useTextScale() > 1 ? undefined : 'arrow-undo-outline';
  return (
    <View className="h-16 flex-row gap-2 px-4">
      <Button
        {...BUTTON_PROPS}
        label="Undo"
        icon={undoIcon}
        variant="secondary"
        className="grow"
        onPress={cellCounter.undoTap}
      />
      <Button
        {...BUTTON_PROPS}
        label="Next square"
        variant="secondary"
        className="shrink grow"
        onPress={cellCounter.advanceSquare}
      />
      <SaveButton onSeed={onSeed} />
    </View>
  );
}
