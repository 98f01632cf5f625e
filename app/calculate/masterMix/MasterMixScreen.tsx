import { CalculatorScreen } from '@/components/form/CalculatorScreen';
import { FieldList } from '@/components/form/FieldList';
import { QuantityField } from '@/components/form/QuantityField';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { getMasterMixFields, SCALE_FIELDS, WELL_FIELDS } from '@/lib/calculators/masterMix/masterMixForm';
import { MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';

import { ComponentList } from './ComponentList';
import { MixResult } from './MixResult';
import { PipettingTable } from './PipettingTable';
import { StartingMixButtons } from './StartingMixButtons';

export function MasterMixScreen() {
  const form = useCalculatorForm('masterMix', getMasterMixFields);
  return (
    <CalculatorScreen
      title="Master mix"
      form={form}
      modeControl={<StartingMixButtons />}
      result={<MixResult />}
      details={<PipettingTable />}
      footer={
        <>
          <ComponentList />
          <QuantityField field={MINIMUM_VOLUME_FIELD} isCompact />
        </>
      }
    >
      <FieldList getFields={() => SCALE_FIELDS} isCompact />
      <FieldList getFields={() => WELL_FIELDS} isCompact />
    </CalculatorScreen>
  );
}
