import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { Grid } from '@/components/Grid';
import { TabScreen } from '@/components/TabScreen';
import { useViewport } from '@/hooks/useViewport';

import { ActiveRunButton } from './ActiveRunButton';
import { DilutionCard } from './DilutionCard';
import type { CalculateRoutes } from './routes';
import { TOOL_ROWS, ToolRow } from './ToolRow';

export function HubScreen({ navigation }: NativeStackScreenProps<CalculateRoutes, 'hub'>) {
  const { isWide } = useViewport();
  return (
    <TabScreen overline="Meniscus" title="Calculate" action={<ActiveRunButton />}>
      <Grid columnCount={isWide ? 2 : 1}>
        <DilutionCard onPress={() => navigation.navigate('dilution')} />
        {TOOL_ROWS.map((row) => (
          <ToolRow key={row.tool} row={row} onPress={() => navigation.navigate(row.tool)} />
        ))}
      </Grid>
    </TabScreen>
  );
}
