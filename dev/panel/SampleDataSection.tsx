import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useProtocolDataStatus } from '@/hooks/useRuns';
import { useStores } from '@/hooks/useStores';
import { encodeProtocolParts } from '@/lib/protocol/encodeProtocolParts';

import { addSampleData } from '../samples/addSampleData';
import { WESTERN_BLOT } from '../samples/sampleProtocols';
import { PanelSection, type SectionProps } from './PanelSection';

export function SampleDataSection({ services: { clock, scanner } }: SectionProps) {
  const stores = useStores();
  const isLoading = useProtocolDataStatus() === 'loading';
  const isSimulating = useStore(scanner.simulation, ({ codes }) => codes !== null);

  const addSamples = () => {
    addSampleData(stores, clock.getTime());
    stores.toasts.showToast({ message: 'The samples are on the Protocols tab' });
  };
  const toggleSimulation = () => {
    const encoding = encodeProtocolParts(WESTERN_BLOT);
    scanner.simulation.setState({ codes: encoding.ok && !isSimulating ? encoding.parts : null });
  };

  return (
    <PanelSection title="Sample data">
      <Button
        label="Add sample protocols"
        icon="documents-outline"
        size="small"
        disabled={isLoading}
        onPress={addSamples}
      />
      <Button
        label={isSimulating ? 'Use the webcam' : 'Simulate the camera'}
        icon={isSimulating ? 'videocam-outline' : 'qr-code-outline'}
        variant="secondary"
        size="small"
        onPress={toggleSimulation}
      />
      <Text variant="caption" color="textMuted">
        {isSimulating
          ? 'Now open the Scanner. It will see a sample code in several parts.'
          : 'The Scanner uses your webcam. Without one, simulate it.'}
      </Text>
    </PanelSection>
  );
}
