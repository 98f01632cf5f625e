import { CalculatorScreen } from '@/components/form/CalculatorScreen';
import { FieldList } from '@/components/form/FieldList';
import { OptionControl } from '@/components/form/OptionControl';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { getSolutionFields, SOLUTION_MODE_GROUP } from '@/lib/calculators/solution/solutionForm';

import { SolutionResult } from './SolutionResult';

export function SolutionScreen() {
  const form = useCalculatorForm('solution', getSolutionFields);
  return (
    <CalculatorScreen
      title="Make solution"
      form={form}
      modeControl={<OptionControl group={SOLUTION_MODE_GROUP} />}
      result={<SolutionResult />}
    >
      <FieldList getFields={getSolutionFields} />
    </CalculatorScreen>
  );
}
