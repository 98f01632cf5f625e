import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../navigation/routes';
import { SettingsScreen } from './SettingsScreen';
import type { SettingsRoutes } from './routes';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
