import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';

import { StepNumber } from '../StepNumber';

const INSTRUCTIONS = [
  'On your computer, open the Meniscus desktop page. It’s one HTML file and works offline.',
  'Paste your protocol’s text, show its code and scan it here.',
  'After a run, send it back and open it on that page for your lab notebook.',
];

export function NoProtocols({ onScan }: { onScan(): void }) {
  return (
    <View className="-mt-6 w-full max-w-lg gap-2 self-center px-4">
      <EmptyState
        icon="qr-code-outline"
        title="Scan a protocol from your desktop app"
        message="No account, no cloud."
      >
        <Button label="Scan" icon="scan" onPress={onScan} />
      </EmptyState>
      <SectionLabel>How it works</SectionLabel>
      <Card className="gap-3 p-3.5">
        {INSTRUCTIONS.map((instruction, index) => (
          <View key={instruction} className="flex-row items-start gap-3">
            <View className="pt-1">
              <StepNumber stepIndex={index} />
            </View>
            <Text variant="caption" className="flex-1">
              {instruction}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
