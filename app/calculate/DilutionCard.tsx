import { View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { GradientFill } from '@/components/GradientFill';
import { Text } from '@/components/Text';
import { Tube } from '@/components/Tube';
import { useToolInputs } from '@/hooks/useToolInputs';
import { useIsLargeText, useViewport } from '@/hooks/useViewport';
import { summarizeDilution } from '@/lib/calculators/dilution/summarizeDilution';

export function DilutionCard({ onPress }: { onPress(): void }) {
  const summary = summarizeDilution(useToolInputs('dilution'));
  const isLargeText = useIsLargeText();
  const tubeHeight = useViewport().width < 380 ? 50 : 62;
  return (
    <TouchableCard testID="tool-dilution" className="flex-row items-center gap-3 p-4" onPress={onPress}>
      <GradientFill gradient="feature" />
      <View className="flex-1 items-start">
        <Text variant="title">Dilution</Text>
        <Text>C₁V₁ = C₂V₂</Text>
        <View className="mt-2.5 max-w-full rounded-[14px] bg-background/40 px-2.5 py-1">
          <Text variant="captionStrong">{summary ?? 'Molar, mass or fold'}</Text>
        </View>
      </View>
      {!isLargeText && (
        <View className="flex-row gap-2">
          {[1, 0.45, 0.1].map((strength) => (
            <Tube key={strength} strength={strength} height={tubeHeight} />
          ))}
        </View>
      )}
    </TouchableCard>
  );
}
