import { ResultCard } from '@/components/result/ResultCard';
import { ResultError, ResultPrompt } from '@/components/result/ResultMessage';
import { ResultValues } from '@/components/result/ResultValues';
import { useFormInputs } from '@/hooks/useForm';
import { describeMix, describeMixWarning } from '@/lib/calculators/masterMix/describeMasterMix';
import { evaluateMasterMix } from '@/lib/calculators/masterMix/evaluateMasterMix';
import { formatVolume } from '@/lib/quantity/formatQuantity';

export function MixResult() {
  const outcome = evaluateMasterMix(useFormInputs());
  switch (outcome.status) {
    case 'incomplete':
      return <ResultPrompt prompt={outcome.prompt} />;
    case 'impossibleComponent':
      return (
        <ResultError
          title={outcome.title}
          message={`${outcome.name}: check both concentrations and their units.`}
        />
      );
    case 'reactionVolumeExceeded':
      return (
        <ResultError
          title="Components exceed reaction volume"
          message={`With the template, each reaction is ${formatVolume(outcome.excessUl).text} over.`}
        />
      );
    case 'solved': {
      const values = [
        { name: 'waterVolume', label: 'Total water', value: formatVolume(outcome.water.totalUl) },
        { name: 'mixVolumePerWell', label: 'Mix per well', value: formatVolume(outcome.mix.perReactionUl) },
      ];
      return (
        <ResultCard
          summary={<ResultValues values={values} />}
          caption={describeMix(outcome)}
          warning={describeMixWarning(outcome)}
        />
      );
    }
  }
}
