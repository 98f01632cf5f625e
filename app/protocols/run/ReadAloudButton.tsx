import { useEffect, useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { useTouchBlocker } from '@/components/overlay/TapDebounce';
import { useHasVoice } from '@/hooks/useHasVoice';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { buildSpeechText } from '@/lib/protocol/buildSpeechText';
import type { Step } from '@/lib/protocol/protocol';

/** Speech stops on a second tap, on a step change and on unmount. */
export function ReadAloudButton({ step, ...buttonProps }: Omit<ButtonProps, 'label'> & { step: Step }) {
  const { speech } = useServices();
  const { speechRate } = useSettings();
  const hasVoice = useHasVoice();
  const blockLastTouch = useTouchBlocker();
  const [spokenStep, setSpokenStep] = useState<Step | null>(null);
  if (spokenStep !== null && spokenStep !== step) setSpokenStep(null);

  useEffect(() => {
    if (!spokenStep) return;
    let isCancelled = false;
    void speech
      .speakText(buildSpeechText(spokenStep.text), speechRate)
      .then(() => !isCancelled && setSpokenStep(null));
    return () => {
      isCancelled = true;
      speech.stopSpeaking();
    };
  }, [speech, speechRate, spokenStep]);

  return (
    <Button
      {...buttonProps}
      label={spokenStep ? 'Stop' : 'Read aloud'}
      icon={spokenStep ? 'stop' : hasVoice === false ? 'volume-mute-outline' : 'volume-high-outline'}
      accessibilityHint={hasVoice === false ? 'This phone has no offline voice installed' : undefined}
      disabled={!hasVoice}
      onPress={() => {
        blockLastTouch();
        setSpokenStep(spokenStep ? null : step);
      }}
    />
  );
}
