import { NumberedSteps } from '@/components/result/NumberedSteps';
import { ResultCard } from '@/components/result/ResultCard';
import { ResultError, ResultPrompt } from '@/components/result/ResultMessage';
import { ResultValues } from '@/components/result/ResultValues';
import { useFormInputs } from '@/hooks/useForm';
import {
  describeMinConcentration,
  describeSeeding,
  describeSeedingWarning,
  listSeedingSteps,
} from '@/lib/calculators/seeding/describeSeeding';
import { evaluateSeeding } from '@/lib/calculators/seeding/evaluateSeeding';
import { getPlateFormat } from '@/lib/calculators/seeding/seedingForm';
import { formatVolume } from '@/lib/quantity/formatQuantity';

import { PlateUsage } from './PlateUsage';

export function SeedingResult() {
  const inputs = useFormInputs();
  const outcome = evaluateSeeding(inputs);
  if (outcome.status === 'incomplete') return <ResultPrompt prompt={outcome.prompt} />;
  if (outcome.status === 'cellsTooDilute') {
    return <ResultError title="Cells too dilute" message={describeMinConcentration(outcome.minCellsPerMl)} />;
  }
  const format = getPlateFormat(inputs);
  const values = [
    { name: 'suspensionVolume', label: 'Suspension', value: formatVolume(outcome.suspensionUl) },
    { name: 'mediumVolume', label: 'Medium', value: formatVolume(outcome.mediumUl) },
  ];
  return (
    <ResultCard
      summary={<ResultValues values={values} />}
      caption={describeSeeding(outcome)}
      warning={describeSeedingWarning(outcome)}
    >
      {format && <PlateUsage format={format} wellCount={outcome.wellCount.valueOf()} />}
      <NumberedSteps steps={listSeedingSteps(outcome)} />
    </ResultCard>
  );
}
