import { ResultError, ResultPrompt } from '@/components/result/ResultMessage';
import { useForm, useFormInputs } from '@/hooks/useForm';
import { FINAL_VOLUME_FIELD } from '@/lib/calculators/dilution/dilutionForm';
import { evaluateDilution } from '@/lib/calculators/dilution/evaluateDilution';
import { formatInUnit, formatVolume } from '@/lib/quantity/formatQuantity';

import { DirectDilutionCard, DilutionPlanCard } from './DilutionCards';
import { DilutionSteps } from './DilutionSteps';

export function DilutionResult({ onShowWorking }: { onShowWorking(): void }) {
  const form = useForm();
  const outcome = evaluateDilution(useFormInputs());
  switch (outcome.status) {
    case 'solved': {
      const SolvedCard = outcome.intermediates.length > 0 ? DilutionPlanCard : DirectDilutionCard;
      return (
        <SolvedCard dilution={outcome}>
          <DilutionSteps dilution={outcome} onShowWorking={onShowWorking} />
        </SolvedCard>
      );
    }
    case 'incomplete':
      return <ResultPrompt prompt={outcome.prompt} />;
    case 'targetExceedsStock': {
      const stock = formatInUnit(outcome.convertedStock.value, outcome.convertedStock.unit);
      return (
        <ResultError
          title="Target exceeds stock"
          message={`Your stock is ${stock.text}. Lower the target, or check the units.`}
        />
      );
    }
    case 'transferExceedsFinalVolume':
      return (
        <ResultError
          title="Stock volume exceeds final volume"
          message="Use less stock, or check the units."
        />
      );
    case 'incompatibleUnits':
      return (
        <ResultError
          title="These units don’t convert"
          message={`${outcome.stockUnit} can’t be turned into ${outcome.targetUnit}. Use one kind of unit for stock and target.`}
        />
      );
    case 'finalVolumeTooSmall': {
      const { text, clipboardText, unit } = formatVolume(outcome.suggestedVolumeUl);
      return (
        <ResultError
          title="Increase final volume"
          message={`A step would fall below your ${formatVolume(outcome.minimumUl).text} minimum.`}
          action={{
            label: `Use ${text}`,
            onPress: () => form.setEntry(FINAL_VOLUME_FIELD, { text: clipboardText, unit }),
          }}
        />
      );
    }
  }
}
