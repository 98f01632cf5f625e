import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { STACK_OPTIONS } from '../navigation/routes';
import { DetailScreen } from './detail/DetailScreen';
import { ProtocolsScreen } from './list/ProtocolsScreen';
import type { ProtocolsRoutes } from './routes';
import { RunScreen } from './run/RunScreen';
import { PreviewScreen } from './scanner/PreviewScreen';
import { ScannerScreen } from './scanner/ScannerScreen';
import { SummaryScreen } from './summary/SummaryScreen';

const Stack = createNativeStackNavigator<ProtocolsRoutes>();

/** A sleeve that brushes the screen must not leave the run. */
const RUN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function ProtocolsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="protocols" component={ProtocolsScreen} />
      <Stack.Screen name="scanner" component={ScannerScreen} />
      <Stack.Screen name="preview" component={PreviewScreen} />
      <Stack.Screen name="detail" component={DetailScreen} />
      <Stack.Screen name="run" component={RunScreen} options={RUN_OPTIONS} />
      <Stack.Screen name="summary" component={SummaryScreen} />
    </Stack.Navigator>
  );
}
