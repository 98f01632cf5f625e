import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../navigation/routes';
import { DilutionScreen } from './dilution/DilutionScreen';
import { HubScreen } from './HubScreen';
import type { CalculateRoutes } from './routes';

const Stack = createNativeStackNavigator<CalculateRoutes>();

export function CalculateStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="hub" component={HubScreen} />
      <Stack.Screen name="dilution" component={DilutionScreen} />
    </Stack.Navigator>
  );
}
