import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../navigation/routes';
import { ProtocolsScreen } from './ProtocolsScreen';
import type { ProtocolsRoutes } from './routes';

const Stack = createNativeStackNavigator<ProtocolsRoutes>();

export function ProtocolsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="protocols" component={ProtocolsScreen} />
    </Stack.Navigator>
  );
}
