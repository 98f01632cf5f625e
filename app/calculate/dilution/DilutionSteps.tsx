import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { type InstructionPart, TubeStep } from '@/components/result/TubeStep';
import { formatFold, isBroughtToVolume, listNotes } from '@/lib/calculators/dilution/describeDilution';
import type { SolvedDilution } from '@/lib/calculators/dilution/evaluateDilution';
import type { DilutionStep } from '@/lib/calculators/dilution/planIntermediates';
import { formatQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

function StepRow({ dilution, step, index }: { dilution: SolvedDilution; step: DilutionStep; index: number }) {
  const { intermediates, finalStep, terms } = dilution;
  const isPlan = intermediates.length > 0;
  const namePrefix = isPlan ? `plan-${index}` : 'direct';
  const title = step === finalStep ? 'Final' : `Intermediate ${index + 1}`;
  const transfer: InstructionPart = {
    name: `${namePrefix}-transferVolume`,
    label: `${title} transfer`,
    value: formatVolume(step.transferUl),
    suffix: index === 0 ? 'stock' : `of tube ${index}`,
  };
  const diluent: InstructionPart = {
    name: `${namePrefix}-diluentVolume`,
    label: `${title} diluent`,
    value: formatVolume(step.diluentUl),
    ...(step === finalStep && isBroughtToVolume(dilution)
      ? { prefix: 'and bring to' }
      : { prefix: '+', suffix: 'diluent' }),
  };
  return (
    <TubeStep
      title={`${isPlan ? title : 'One step'} · ${formatFold(step.fold)}`}
      strength={0.9 / (index + 1) ** 1.5}
      concentration={{
        name: `${namePrefix}-concentration`,
        label: `${title} concentration`,
        value: formatQuantity({ value: step.concentration, unit: terms.c2.unit }),
      }}
      parts={[transfer, diluent]}
    />
  );
}

/** The bench instruction, tube by tube, with its notes and its working. */
export function DilutionSteps({
  dilution,
  onShowWorking,
}: {
  dilution: SolvedDilution;
  onShowWorking(): void;
}) {
  return (
    <>
      {[...dilution.intermediates, dilution.finalStep].map((step, index) => (
        <StepRow key={index} dilution={dilution} step={step} index={index} />
      ))}
      <View className="gap-1">
        {listNotes(dilution).map((note) => (
          <Notice key={note}>{note}</Notice>
        ))}
      </View>
      <View className="-mx-4 -mb-3 border-t border-border">
        <Button
          label="Show working"
          icon="reader-outline"
          variant="plain"
          size="small"
          onPress={onShowWorking}
        />
      </View>
    </>
  );
}
