import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { TabScreen } from '@/components/TabScreen';

import { DilutionCard } from './DilutionCard';
import type { CalculateRoutes } from './routes';

export function HubScreen({ navigation }: NativeStackScreenProps<CalculateRoutes, 'hub'>) {
  return (
    <TabScreen overline="Meniscus" title="Calculate">
      <DilutionCard onPress={() => navigation.navigate('dilution')} />
    </TabScreen>
  );
}
