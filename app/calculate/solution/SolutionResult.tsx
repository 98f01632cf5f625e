import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { NumberedSteps } from '@/components/result/NumberedSteps';
import { ResultCard } from '@/components/result/ResultCard';
import { ResultPrompt } from '@/components/result/ResultMessage';
import { ResultValues } from '@/components/result/ResultValues';
import { useFormInputs } from '@/hooks/useForm';
import {
  describeSolution,
  describeSolutionWorking,
  listRecipeSteps,
  suggestStrongerStock,
} from '@/lib/calculators/solution/describeSolution';
import { evaluateSolution } from '@/lib/calculators/solution/evaluateSolution';
import { formatQuantity } from '@/lib/quantity/formatQuantity';

export function SolutionResult() {
  const outcome = evaluateSolution(useFormInputs());
  if (outcome.status === 'incomplete') return <ResultPrompt prompt={outcome.prompt} />;
  const stockSuggestion = suggestStrongerStock(outcome);
  return (
    <ResultCard
      summary={
        <ResultValues
          values={[{ name: 'mass', label: 'Mass to weigh', value: formatQuantity(outcome.mass) }]}
        />
      }
      caption={`Makes ${describeSolution(outcome)}`}
      warning={stockSuggestion && 'Under 1 mg is hard to weigh. Make a stronger stock and dilute it.'}
    >
      <NumberedSteps steps={listRecipeSteps(outcome)} />
      <View className="-mx-4 mt-1 gap-2 border-t border-border px-4 pt-3">
        {stockSuggestion && <Notice tone="warning">{stockSuggestion}</Notice>}
        <Notice>{`Mass = ${describeSolutionWorking(outcome)}`}</Notice>
      </View>
    </ResultCard>
  );
}
