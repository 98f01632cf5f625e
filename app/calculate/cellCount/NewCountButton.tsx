import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlay/Dialog';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { sumTallies } from '@/lib/calculators/cellCount/calculateCellCount';
import { readCountDraft } from '@/lib/calculators/cellCount/countDraft';
import { formatCount } from '@/lib/formatCount';

import { useIsCountSaved } from './useIsCountSaved';

export function NewCountButton() {
  const form = useForm();
  const { cellCounter } = useStores();
  const isSaved = useIsCountSaved();
  const [unsavedTapCount, setUnsavedTapCount] = useState(0);
  const requestNewCount = () => {
    const { squares, excludedSquares } = readCountDraft(form.source.getInputs());
    const { live, dead } = sumTallies(isSaved ? excludedSquares : [...squares, ...excludedSquares]);
    if (live + dead > 0) setUnsavedTapCount(live + dead);
    else cellCounter.startNewCount();
  };
  return (
    <>
      <IconButton icon="refresh-outline" label="New count" onPress={requestNewCount} />
      {unsavedTapCount > 0 && (
        <Dialog
          title="Discard this count?"
          message={`Starting again clears ${formatCount(unsavedTapCount, 'unsaved tap')}.`}
          actions={[{ label: 'Discard', variant: 'danger', onPress: cellCounter.startNewCount }]}
          onClose={() => setUnsavedTapCount(0)}
        />
      )}
    </>
  );
}
