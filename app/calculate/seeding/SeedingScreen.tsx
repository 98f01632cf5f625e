import { View } from 'react-native';

import { CalculatorScreen } from '@/components/form/CalculatorScreen';
import { FieldList } from '@/components/form/FieldList';
import { OptionControl } from '@/components/form/OptionControl';
import { QuantityField } from '@/components/form/QuantityField';
import { Notice } from '@/components/Notice';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { useFormSelector } from '@/hooks/useForm';
import { getPrefillTimestamp } from '@/lib/calculators/seeding/countPrefill';
import {
  DENSITY_GROUP,
  getSeedingFields,
  getSeedingLayout,
  PLATE_GROUP,
} from '@/lib/calculators/seeding/seedingForm';
import { MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';

import { useCountTime } from '../useCountTime';
import { SeedingResult } from './SeedingResult';

function CountTimeNotice({ timestamp }: { timestamp: string }) {
  const countTime = useCountTime(timestamp);
  return (
    <View className="px-3 pb-1">
      <Notice tone="success">{`From your count at ${countTime}`}</Notice>
    </View>
  );
}

function PrefillNotice() {
  const timestamp = useFormSelector(getPrefillTimestamp);
  return timestamp ? <CountTimeNotice timestamp={timestamp} /> : null;
}

export function SeedingScreen() {
  const form = useCalculatorForm('seeding', getSeedingFields);
  return (
    <CalculatorScreen
      title="Cell seeding"
      form={form}
      modeControl={<OptionControl group={PLATE_GROUP} />}
      result={<SeedingResult />}
    >
      <OptionControl group={DENSITY_GROUP} />
      <FieldList getFields={(inputs) => getSeedingLayout(inputs).cellFields} />
      <PrefillNotice />
      <FieldList getFields={(inputs) => getSeedingLayout(inputs).wellFields} isCompact />
      <FieldList getFields={(inputs) => getSeedingLayout(inputs).parameterFields} isCompact />
      <QuantityField field={MINIMUM_VOLUME_FIELD} isCompact />
    </CalculatorScreen>
  );
}
