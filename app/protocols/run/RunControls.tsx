import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { useTouchBlocker } from '@/components/overlay/TapDebounce';
import { useBounceGuard } from '@/hooks/useBounceGuard';
import { useStores } from '@/hooks/useStores';
import { useIsLargeText, useViewport } from '@/hooks/useViewport';
import type { Step } from '@/lib/protocol/protocol';

import { ReadAloudButton } from './ReadAloudButton';

const SHORT_VIEWPORT_HEIGHT = 700;
const TOOL_BUTTON = { variant: 'secondary', size: 'large', maxScale: 1.3 } as const;

/** Takes the position of Next, so a bounced tap on Next must not reach it. */
function FinishButton(props: Omit<ButtonProps, 'label'>) {
  return (
    <Button
      label="Finish"
      icon="checkmark-circle"
      variant="inverted"
      disabled={useBounceGuard()}
      {...props}
    />
  );
}

interface RunControlsProps {
  step: Step;
  isLastStep: boolean;
  onOpenNote(): void;
  onFinish(): void;
}

export function RunControls({ step, isLastStep, onOpenNote, onFinish }: RunControlsProps) {
  const { runs } = useStores();
  const blockLastTouch = useTouchBlocker();
  const isShort = useViewport().height < SHORT_VIEWPORT_HEIGHT;
  const isLargeText = useIsLargeText();
  const mainButton = { size: isShort ? 'large' : 'huge', maxScale: 1.35 } as const;
  const rowClassName = isShort ? 'flex-row gap-2 px-4 pt-2' : 'flex-row gap-3 px-4 pt-3';
  const moveStep = (offset: 1 | -1) => {
    blockLastTouch();
    runs.moveStep(offset);
  };
  return (
    <>
      <View className={rowClassName}>
        <ReadAloudButton {...TOOL_BUTTON} className={isLargeText ? 'flex-[3]' : 'flex-[2]'} step={step} />
        <Button
          {...TOOL_BUTTON}
          label="Note"
          icon="create-outline"
          className="flex-[2]"
          onPress={onOpenNote}
        />
      </View>
      <View className={rowClassName}>
        <Button
          {...mainButton}
          label="Back"
          icon="chevron-back"
          variant="secondary"
          className={step.index === 0 ? 'flex-[2] opacity-60' : 'flex-[2]'}
          onPress={() => moveStep(-1)}
        />
        {isLastStep ? (
          <FinishButton {...mainButton} className="flex-[3]" onPress={onFinish} />
        ) : (
          <Button
            {...mainButton}
            label="Next"
            trailingIcon="chevron-forward"
            className="flex-[3]"
            onPress={() => moveStep(1)}
          />
        )}
      </View>
    </>
  );
}
