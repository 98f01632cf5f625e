import { useState } from 'react';

import { useStores } from '@/hooks/useStores';
import { usePresets } from '@/hooks/useTimers';
import { createPresetRequest, type QuickPreset } from '@/lib/timer/preset';

import { Button } from '../Button';
import { Grid } from '../Grid';
import { Sheet } from '../overlay/Sheet';
import { PresetSheet } from './PresetSheet';
import { PresetTile, usePresetColumnCount } from './PresetTile';

/** A sheet is narrower than a tablet's viewport. */
const MAX_COLUMN_COUNT = 3;

/** Starts one preset or a new timer, and closes. */
export function QuickTimerSheet({ onClose }: { onClose(): void }) {
  const { timers } = useStores();
  const presets = usePresets();
  const columnCount = usePresetColumnCount(presets, MAX_COLUMN_COUNT);
  const [isCreating, setIsCreating] = useState(presets.length === 0);
  const startPreset = (preset: QuickPreset) => {
    timers.startTimer(createPresetRequest(preset));
    onClose();
  };
  if (isCreating) return <PresetSheet onClose={onClose} />;
  return (
    <Sheet title="Quick timers" onClose={onClose}>
      <Grid columnCount={columnCount} gap={8}>
        {presets.map((preset) => (
          <PresetTile key={preset.id} preset={preset} onPress={() => startPreset(preset)} />
        ))}
      </Grid>
      <Button
        label="New"
        icon="add"
        variant="plain"
        maxScale={1.4}
        className="border border-dashed border-border"
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
