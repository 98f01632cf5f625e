import { Grid } from '@/components/Grid';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { TabScreen } from '@/components/TabScreen';
import { useViewport } from '@/hooks/useViewport';
import { APP_VERSION } from '@/lib/appVersion';
import type { FieldDefinition } from '@/lib/form/field';
import { EXTRA_PERCENT_FIELD, MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';

import { DeleteAllDataButton } from './DeleteAllDataButton';
import { HandsFreeSection } from './HandsFreeSection';
import { HapticsRow } from './HapticsRow';
import { QuantitySettingRow } from './QuantitySettingRow';
import { SpeechRateRow } from './SpeechRateRow';

const MINIMUM_SETTING_FIELD: FieldDefinition = {
  ...MINIMUM_VOLUME_FIELD,
  range: { min: 0.001, max: 10_000, message: 'Enter 1 nL to 10 mL' },
};

export function SettingsScreen() {
  const columnCount = useViewport().isWide ? 2 : 1;
  return (
    <TabScreen overline={`Meniscus ${APP_VERSION}`} title="Settings">
      <SectionLabel>Calculators</SectionLabel>
      <Grid columnCount={columnCount}>
        <QuantitySettingRow
          settingName="minPipetteUl"
          unit="µL"
          field={MINIMUM_SETTING_FIELD}
          icon="eyedrop-outline"
          title="Minimum pipette volume"
          description="Below this, Dilution plans intermediate steps and the other tools warn you."
        />
        <QuantitySettingRow
          settingName="defaultExtraPct"
          unit="%"
          field={EXTRA_PERCENT_FIELD}
          icon="add-circle-outline"
          title="Extra volume"
          description="Master mix and Cell seeding add this much to cover pipetting losses."
        />
      </Grid>
      <SectionLabel>At the bench</SectionLabel>
      <Grid columnCount={columnCount}>
        <SpeechRateRow />
        <HapticsRow />
      </Grid>
      <HandsFreeSection />
      <SectionLabel>Your data</SectionLabel>
      <Grid columnCount={columnCount}>
        <ListRow
          icon="shield-checkmark-outline"
          iconColor="success"
          title="Everything stays on this phone"
          subtitle="No account, no internet, no tracking."
        />
        <DeleteAllDataButton />
      </Grid>
    </TabScreen>
  );
}
