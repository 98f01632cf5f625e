import { ResultCard } from '@/components/result/ResultCard';
import { ResultPrompt } from '@/components/result/ResultMessage';
import { ResultValues } from '@/components/result/ResultValues';
import { useFormInputs } from '@/hooks/useForm';
import {
  describeSeries,
  describeSeriesWarning,
  formatSeries,
} from '@/lib/calculators/serialDilution/describeSerialDilution';
import { evaluateSerialDilution } from '@/lib/calculators/serialDilution/evaluateSerialDilution';

export function SeriesResult() {
  const outcome = evaluateSerialDilution(useFormInputs());
  if (outcome.status === 'incomplete') return <ResultPrompt prompt={outcome.prompt} />;
  const { transfer, diluent } = formatSeries(outcome);
  const values = [
    { name: 'transferVolume', label: 'Transfer', value: transfer },
    { name: 'diluentVolume', label: 'Diluent', value: diluent },
  ];
  return (
    <ResultCard
      summary={<ResultValues values={values} />}
      caption={describeSeries(outcome)}
      warning={describeSeriesWarning(outcome)}
    />
  );
}
