import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { NumberedSteps } from '@/components/result/NumberedSteps';
import { SectionLabel } from '@/components/SectionLabel';

const INSTRUCTIONS = [
  'Open the Meniscus desktop page, one HTML file, on your computer.',
  'Paste your protocol’s text, show its code and scan it here.',
  'Send a finished run back, and open it there as a notebook entry.',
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
        <NumberedSteps steps={INSTRUCTIONS} />
      </Card>
    </View>
  );
}
