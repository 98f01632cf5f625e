import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { type CalculateRoutes, STACK_OPTIONS } from '../navigation/routes';
import { DilutionScreen } from './dilution/DilutionScreen';
import { HubScreen } from './HubScreen';

const Stack = createNativeStackNavigator<CalculateRoutes>();

export function CalculateStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="hub" component={HubScreen} />
      <Stack.Screen name="dilution" component={DilutionScreen} />
    </Stack.Navigator>
  );
}
