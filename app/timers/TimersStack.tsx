import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../navigation/routes';
import { TimersScreen } from './TimersScreen';
import type { TimersRoutes } from './routes';

const Stack = createNativeStackNavigator<TimersRoutes>();

export function TimersStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="timers" component={TimersScreen} />
    </Stack.Navigator>
  );
}
