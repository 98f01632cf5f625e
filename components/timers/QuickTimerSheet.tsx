import { useState } from 'react';

import { useDeferredClose } from '@/hooks/useDeferredClose';
import { useStores } from '@/hooks/useStores';
import { usePresets } from '@/hooks/useTimers';
import { createPresetRequest, type QuickPreset } from '@/lib/timer/preset';

import { EmptyState } from '../EmptyState';
import { Grid } from '../Grid';
import { Sheet } from '../overlay/Sheet';
import { PresetTile, usePresetColumnCount } from './PresetTile';

/** A sheet is narrower than a tablet's viewport. */
const MAX_COLUMN_COUNT = 3;

/** Starts one preset and closes. */
export function QuickTimerSheet({ onClose }: { onClose(): void }) {
  const { timers } = useStores();
  const presets = usePresets();
  const columnCount = usePresetColumnCount(presets, MAX_COLUMN_COUNT);
  const [hasStarted, setHasStarted] = useState(false);
  useDeferredClose(hasStarted, onClose);
  const startPreset = (preset: QuickPreset) => {
    timers.startTimer(createPresetRequest(preset));
    setHasStarted(true);
  };
  return (
    <Sheet title="Quick timers" onClose={onClose}>
      {presets.length === 0 ? (
        <EmptyState icon="timer-outline" title="No quick timers" message="Make one on the Timers tab." />
      ) : (
        <Grid columnCount={columnCount} gap={8}>
          {presets.map((preset) => (
            <PresetTile key={preset.id} preset={preset} onPress={() => startPreset(preset)} />
          ))}
        </Grid>
      )}
    </Sheet>
  );
}
