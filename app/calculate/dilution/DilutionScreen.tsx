import { useState } from 'react';

import { CalculatorScreen } from '@/components/form/CalculatorScreen';
import { FieldList } from '@/components/form/FieldList';
import { OptionControl } from '@/components/form/OptionControl';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import {
  getDilutionFields,
  getDilutionLayout,
  MODE_GROUP,
  SOLVE_FOR_GROUP,
} from '@/lib/calculators/dilution/dilutionForm';

import { DilutionResult } from './DilutionResult';
import { WorkingSheet } from './WorkingSheet';

export function DilutionScreen() {
  const form = useCalculatorForm('dilution', getDilutionFields);
  const [isWorkingOpen, setIsWorkingOpen] = useState(false);
  return (
    <CalculatorScreen
      title="Dilution"
      form={form}
      modeControl={<OptionControl group={MODE_GROUP} />}
      result={<DilutionResult onShowWorking={() => setIsWorkingOpen(true)} />}
    >
      <OptionControl group={SOLVE_FOR_GROUP} showsLabel />
      <FieldList getFields={(inputs) => getDilutionLayout(inputs).termFields} />
      <FieldList getFields={(inputs) => getDilutionLayout(inputs).parameterFields} isCompact />
      {isWorkingOpen && <WorkingSheet onClose={() => setIsWorkingOpen(false)} />}
    </CalculatorScreen>
  );
}
