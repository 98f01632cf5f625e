import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { SectionLabel } from '@/components/SectionLabel';
import { TabHeader } from '@/components/TabHeader';
import { PresetTile, usePresetColumnCount } from '@/components/timers/PresetTile';
import { useStores } from '@/hooks/useStores';
import { usePresets, useTimerCount } from '@/hooks/useTimers';
import { createPresetRequest, type QuickPreset } from '@/lib/timer/preset';

const TILE_ACTIONS = [{ name: 'edit', label: 'Edit' }];

/** While `choosing`, a tap edits a preset as a long press does. `editing` without a preset makes a new one. */
export type EditorState = { mode: 'closed' | 'choosing' } | { mode: 'editing'; preset?: QuickPreset };

interface TimersHeaderProps {
  isChoosing: boolean;
  onEditorChange(editor: EditorState): void;
}

/** The title and the presets. */
export function TimersHeader({ isChoosing, onEditorChange }: TimersHeaderProps) {
  const { timers, settings } = useStores();
  const presets = usePresets();
  const runningCount = useTimerCount('running');
  const columnCount = usePresetColumnCount(presets);

  const openEditor = (preset?: QuickPreset) => onEditorChange({ mode: 'editing', preset });
  const handleLongPress = (preset: QuickPreset) => {
    settings.playHaptic('heavy');
    openEditor(preset);
  };
  const isLastRowFull = presets.length % columnCount === 0;
  const newButton = (
    <Button
      label="New"
      icon="add"
      variant="plain"
      maxScale={1.4}
      className="grow border border-dashed border-border"
      onPress={() => openEditor()}
    />
  );
  return (
    <>
      <TabHeader
        overline={runningCount > 0 ? `${runningCount} running` : 'One tap to start'}
        title="Timers"
        action={
          presets.length > 0 && (
            <Button
              label={isChoosing ? 'Done' : 'Edit'}
              variant={isChoosing ? 'inverted' : 'secondary'}
              size="small"
              maxScale={1.3}
              onPress={() => onEditorChange({ mode: isChoosing ? 'closed' : 'choosing' })}
            />
          )
        }
      />
      <View className="gap-3 px-4">
        <SectionLabel>{isChoosing ? 'Tap one to edit' : 'Quick timers'}</SectionLabel>
        <Grid columnCount={columnCount} gap={8}>
          {presets.map((preset) => (
            <PresetTile
              key={preset.id}
              preset={preset}
              icon={isChoosing ? 'create-outline' : undefined}
              aria-label={isChoosing ? `Edit ${preset.name}` : undefined}
              accessibilityActions={TILE_ACTIONS}
              onAccessibilityAction={() => openEditor(preset)}
              onLongPress={() => handleLongPress(preset)}
              onPress={() =>
                isChoosing ? openEditor(preset) : timers.startTimer(createPresetRequest(preset))
              }
            />
          ))}
          {!isLastRowFull && newButton}
        </Grid>
        {isLastRowFull && newButton}
      </View>
    </>
  );
}
