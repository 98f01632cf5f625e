import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../navigation/routes';
import { CellCountScreen } from './cellCount/CellCountScreen';
import { DilutionScreen } from './dilution/DilutionScreen';
import { HubScreen } from './HubScreen';
import { MasterMixScreen } from './masterMix/MasterMixScreen';
import type { CalculateRoutes } from './routes';
import { SeedingScreen } from './seeding/SeedingScreen';
import { SerialDilutionScreen } from './serialDilution/SerialDilutionScreen';
import { SolutionScreen } from './solution/SolutionScreen';

const Stack = createNativeStackNavigator<CalculateRoutes>();

export function CalculateStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="hub" component={HubScreen} />
      <Stack.Screen name="dilution" component={DilutionScreen} />
      <Stack.Screen name="serialDilution" component={SerialDilutionScreen} />
      <Stack.Screen name="masterMix" component={MasterMixScreen} />
      <Stack.Screen name="solution" component={SolutionScreen} />
      {/* A thumb that slides on Live must not swipe the screen away. */}
      <Stack.Screen name="cellCount" component={CellCountScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="seeding" component={SeedingScreen} />
    </Stack.Navigator>
  );
}
