import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { combineSubscriptions } from '@/stores/feature';

import { getContent } from '../services/simulateLockScreen';
import { LockScreenPreview } from './LockScreenPreview';
import { PanelSection, type SectionProps } from './PanelSection';

const TICK_INTERVAL_MS = 250;

export interface AppProcessProps {
  isAppOpen: boolean;
  onAppOpenChange(isAppOpen: boolean): void;
}

/** Reads only the simulated native module, so it works while the app is closed. */
export function LockScreenSection({ services, isAppOpen, onAppOpenChange }: SectionProps & AppProcessProps) {
  const { clock, ids, speech } = services;
  const { lockScreen } = services.liveActivity;
  const [now, setNow] = useState(clock.getTime);
  const [reply, setReply] = useState('');
  const content = getContent(useStore(lockScreen.stateFile), useStore(lockScreen.stepsFile), now);

  useEffect(() => {
    const updateNow = () => setNow(clock.getTime());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    return combineSubscriptions([lockScreen.stateFile.subscribe(updateNow), () => clearInterval(intervalId)]);
  }, [clock, lockScreen]);

  const moveStep = (offset: 1 | -1) => lockScreen.moveStep(offset, ids.createId(), clock.getTime());

  function runVoiceCommand() {
    const nextReply = moveStep(1);
    setReply(nextReply);
    void speech.speakText(nextReply, 1);
  }

  return (
    <PanelSection title="Lock screen">
      {content ? (
        <LockScreenPreview content={content} now={now} onMove={moveStep} />
      ) : (
        <Text variant="caption" color="textMuted">
          Start a run or a timer to see it here.
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          label="Voice command"
          icon="mic-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={runVoiceCommand}
        />
        <Button
          label={isAppOpen ? 'Kill app' : 'Open app'}
          variant="secondary"
          size="small"
          className="w-28"
          onPress={() => onAppOpenChange(!isAppOpen)}
        />
      </View>
      {reply !== '' && (
        <Text testID="voice-reply" variant="caption" color="accent" numberOfLines={3}>
          “{reply}”
        </Text>
      )}
    </PanelSection>
  );
}
