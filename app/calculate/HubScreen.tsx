import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { TabScreen } from '@/components/TabScreen';

import type { CalculateRoutes } from '../navigation/routes';
import { DilutionCard } from './DilutionCard';

export function HubScreen({ navigation }: NativeStackScreenProps<CalculateRoutes, 'hub'>) {
  return (
    <TabScreen overline="Meniscus" title="Calculate">
      <DilutionCard onPress={() => navigation.navigate('dilution')} />
    </TabScreen>
  );
}
