import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { CopyablePill, CopyableText } from '@/components/result/Copyable';
import { InstructionPart } from '@/components/result/InstructionPart';
import { TubeStep } from '@/components/result/TubeStep';
import { useViewport } from '@/hooks/useViewport';
import { formatFold, isBroughtToVolume, listNotes } from '@/lib/calculators/dilution/describeDilution';
import type { SolvedDilution } from '@/lib/calculators/dilution/evaluateDilution';
import type { DilutionStep } from '@/lib/calculators/dilution/planIntermediates';
import { formatQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

function StepRow({ dilution, step, index }: { dilution: SolvedDilution; step: DilutionStep; index: number }) {
  const { intermediates, finalStep, terms } = dilution;
  const isPlan = intermediates.length > 0;
  const namePrefix = isPlan ? `plan-${index}` : 'direct';
  const title = step === finalStep ? 'Final' : `Intermediate ${index + 1}`;
  const variant = useViewport().width < 380 ? 'heading' : 'headline';
  const diluentWords =
    step === finalStep && isBroughtToVolume(dilution)
      ? { prefix: 'and bring to' }
      : { prefix: '+', suffix: 'diluent' };
  return (
    <TubeStep
      title={`${isPlan ? title : 'One step'} · ${formatFold(step.fold)}`}
      strength={0.9 / (index + 1) ** 1.5}
      concentration={
        <CopyablePill
          name={`${namePrefix}-concentration`}
          label={`${title} concentration`}
          value={formatQuantity({ value: step.concentration, unit: terms.c2.unit })}
        />
      }
    >
      <InstructionPart suffix={index === 0 ? 'stock' : `of tube ${index}`}>
        <CopyableText
          name={`${namePrefix}-transferVolume`}
          label={`${title} transfer`}
          value={formatVolume(step.transferUl)}
          variant={variant}
        />
      </InstructionPart>
      <InstructionPart {...diluentWords}>
        <CopyableText
          name={`${namePrefix}-diluentVolume`}
          label={`${title} diluent`}
          value={formatVolume(step.diluentUl)}
          variant={variant}
        />
      </InstructionPart>
    </TubeStep>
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
