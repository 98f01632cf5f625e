import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useHasVoice } from '@/hooks/useHasVoice';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/hooks/useStores';

import { ValueRow } from './ValueRow';

const TITLE = 'Read-aloud speed';
const SAMPLE_TEXT = 'Add five microlitres of buffer, and mix gently.';

const RATE_GROUP = {
  name: 'speechRate',
  label: TITLE,
  options: ['0.5', '0.75', '1', '1.25', '1.5'].map((value) => ({ value, label: `${value}×` })),
};

function SpeechRateSheet({ onClose }: { onClose(): void }) {
  const { speech } = useServices();
  const { settings } = useStores();
  const { speechRate } = useSettings();
  const hasVoice = useHasVoice();
  useEffect(() => () => speech.stopSpeaking(), [speech]);

  const selectRate = (value: string) => {
    settings.updateSettings({ speechRate: Number(value) });
    if (hasVoice) void speech.speakText(SAMPLE_TEXT, Number(value));
  };

  return (
    <Sheet title={TITLE} onClose={onClose}>
      <SegmentedControl group={RATE_GROUP} selectedValue={String(speechRate)} onSelect={selectRate} />
      {hasVoice === false && (
        <Notice tone="warning">This phone has no voice installed. Add one in its speech settings.</Notice>
      )}
      <Button
        label="Play a sample"
        icon="volume-high-outline"
        variant="secondary"
        disabled={!hasVoice}
        onPress={() => speech.speakText(SAMPLE_TEXT, speechRate)}
      />
    </Sheet>
  );
}

export function SpeechRateRow() {
  const { speechRate } = useSettings();
  return (
    <ValueRow
      icon="volume-high-outline"
      title={TITLE}
      value={`${speechRate}×`}
      renderEditor={(onClose) => <SpeechRateSheet onClose={onClose} />}
    />
  );
}
