import { CalculatorScreen } from '@/components/form/CalculatorScreen';
import { FieldList } from '@/components/form/FieldList';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import {
  getSerialDilutionFields,
  SERIES_FIELDS,
  SERIES_PARAMETER_FIELDS,
} from '@/lib/calculators/serialDilution/serialDilutionForm';

import { SeriesResult } from './SeriesResult';
import { TubeList } from './TubeList';

export function SerialDilutionScreen() {
  const form = useCalculatorForm('serialDilution', getSerialDilutionFields);
  return (
    <CalculatorScreen title="Serial dilution" form={form} result={<SeriesResult />} details={<TubeList />}>
      <FieldList getFields={() => SERIES_FIELDS} />
      <FieldList getFields={() => SERIES_PARAMETER_FIELDS} isCompact />
    </CalculatorScreen>
  );
}
