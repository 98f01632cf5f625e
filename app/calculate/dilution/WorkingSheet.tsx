import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Sheet } from '@/components/overlay/Sheet';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useFormInputs } from '@/hooks/useForm';
import { buildWorking } from '@/lib/calculators/dilution/buildWorking';
import { evaluateDilution } from '@/lib/calculators/dilution/evaluateDilution';

export function WorkingSheet({ onClose }: { onClose(): void }) {
  const dilution = evaluateDilution(useFormInputs());
  if (dilution.status !== 'solved') return null;
  return (
    <Sheet title="Working" onClose={onClose}>
      {buildWorking(dilution).map(({ title, lines }) => (
        <View key={title} className="gap-2">
          <SectionLabel>{title}</SectionLabel>
          <Card className="gap-2 px-4 py-3">
            {lines.map((line) => (
              <Text key={line} variant="label" selectable>
                {line}
              </Text>
            ))}
          </Card>
        </View>
      ))}
      <Text variant="caption" color="textMuted" className="px-1">
        Worked out exactly, and rounded only for display.
      </Text>
    </Sheet>
  );
}
