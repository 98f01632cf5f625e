import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { BoundResult } from '@/components/result/BoundResult';
import { InstructionPart } from '@/components/result/InstructionPart';
import { ResultRow } from '@/components/result/ResultRow';
import { TubeStep } from '@/components/result/TubeStep';
import { Text } from '@/components/Text';
import { useFormSelector } from '@/hooks/useForm';
import { describeLastTube, formatSeries } from '@/lib/calculators/serialDilution/describeSerialDilution';
import { evaluateSerialDilution } from '@/lib/calculators/serialDilution/evaluateSerialDilution';
import { readTubeCount } from '@/lib/calculators/serialDilution/serialDilutionForm';
import type { FormInputs } from '@/lib/form/field';

const FADE_PER_TUBE = 0.72;
const ROW_CLASS_NAME = 'px-4 py-1';

function selectSeries(inputs: FormInputs) {
  const outcome = evaluateSerialDilution(inputs);
  return outcome.status === 'solved' ? formatSeries(outcome) : undefined;
}

function StockRow() {
  const concentration = (
    <BoundResult
      isPill
      name="stockConcentration"
      label="stock concentration"
      selectValue={(inputs) => selectSeries(inputs)?.stock}
    />
  );
  return (
    <View className={ROW_CLASS_NAME}>
      <TubeStep title="Stock" strength={1} concentration={concentration}>
        <InstructionPart>
          <Text variant="heading" maxScale={1.6}>
            Undiluted
          </Text>
        </InstructionPart>
      </TubeStep>
    </View>
  );
}

function TubeRow({ index }: { index: number }) {
  const concentration = (
    <BoundResult
      isPill
      name={`concentration-${index}`}
      label="concentration"
      selectValue={(inputs) => selectSeries(inputs)?.concentrations[index]}
    />
  );
  return (
    <ResultRow index={index} className={ROW_CLASS_NAME}>
      <TubeStep
        title={`Tube ${index + 1}`}
        strength={FADE_PER_TUBE ** (index + 1)}
        concentration={concentration}
      >
        <InstructionPart suffix={index === 0 ? 'stock' : `of tube ${index}`}>
          <BoundResult
            name={`transferVolume-${index}`}
            label="transfer volume"
            selectValue={(inputs) => selectSeries(inputs)?.transfer}
          />
        </InstructionPart>
        <InstructionPart prefix="+" suffix="diluent">
          <BoundResult
            name={`diluentVolume-${index}`}
            label="diluent volume"
            selectValue={(inputs) => selectSeries(inputs)?.diluent}
          />
        </InstructionPart>
      </TubeStep>
    </ResultRow>
  );
}

function LastTubeNote() {
  const note = useFormSelector((inputs) => {
    const outcome = evaluateSerialDilution(inputs);
    return outcome.status === 'solved' ? describeLastTube(outcome) : null;
  });
  if (!note) return null;
  return (
    <View className="mt-1 border-t border-border px-4 pb-1 pt-3">
      <Notice>{note}</Notice>
    </View>
  );
}

const renderTube = ({ item }: ListRenderItemInfo<number>) => <TubeRow index={item} />;

/** The stock and every tube. The rows stay mounted, with blank values, while another input is incomplete. */
export function TubeList() {
  const tubeCount = useDeferredValue(useFormSelector(readTubeCount));
  if (tubeCount === 0) return null;
  return (
    <Card className="py-2">
      <StockRow />
      <FlashList
        data={Array.from({ length: tubeCount }, (_, index) => index)}
        keyExtractor={String}
        renderItem={renderTube}
        scrollEnabled={false}
        keyboardShouldPersistTaps="always"
      />
      <LastTubeNote />
    </Card>
  );
}
