import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { BoundResult } from '@/components/result/BoundResult';
import { InstructionPart } from '@/components/result/InstructionPart';
import { Text } from '@/components/Text';
import { useFormSelector } from '@/hooks/useForm';
import { getComponentName } from '@/lib/calculators/masterMix/componentForm';
import { getComponentCount } from '@/lib/calculators/masterMix/componentRows';
import { evaluateMasterMix, type SolvedMix } from '@/lib/calculators/masterMix/evaluateMasterMix';
import type { FormInputs } from '@/lib/form/field';

import { formatOptionalVolume, PipettingHeader, PipettingRow } from './PipettingRow';

function selectSolvedMix(inputs: FormInputs): SolvedMix | undefined {
  const outcome = evaluateMasterMix(inputs);
  return outcome.status === 'solved' ? outcome : undefined;
}

const ComponentRow = memo(function ComponentRow({ index }: { index: number }) {
  const name = useFormSelector((inputs) => getComponentName(inputs, index));
  return (
    <PipettingRow
      index={index}
      title={name}
      perReactionName={`volumePerReaction-${index}`}
      totalName={`totalVolume-${index}`}
      selectVolumes={(inputs) => evaluateMasterMix(inputs).components[index]?.volumes}
    />
  );
});

function WellInstruction() {
  return (
    <View className="border-t border-border bg-surfaceSelected px-3.5 pt-2.5">
      <Text variant="caption" color="accent" maxScale={1.6}>
        Then add to each well
      </Text>
      <View className="-mt-1.5 flex-row flex-wrap">
        <InstructionPart suffix="mix">
          <BoundResult
            name="table-mixVolumePerWell"
            label="mix per well"
            selectValue={(inputs) => formatOptionalVolume(selectSolvedMix(inputs)?.mix.perReactionUl)}
          />
        </InstructionPart>
        <InstructionPart prefix="+" suffix="template">
          <BoundResult
            name="templateVolume"
            label="template per well"
            selectValue={(inputs) => formatOptionalVolume(selectSolvedMix(inputs)?.templateUl)}
          />
        </InstructionPart>
      </View>
    </View>
  );
}

/** Has a row for every component, even an empty one, so that typing never moves the fields below the table. */
export function PipettingTable() {
  const componentCount = useFormSelector(getComponentCount);
  return (
    <Card>
      <PipettingHeader />
      <PipettingRow
        title="Water"
        perReactionName="waterVolumePerReaction"
        totalName="table-waterVolume"
        selectVolumes={(inputs) => selectSolvedMix(inputs)?.water}
      />
      {Array.from({ length: componentCount }, (_, index) => (
        <ComponentRow key={index} index={index} />
      ))}
      <WellInstruction />
    </Card>
  );
}
