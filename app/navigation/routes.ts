import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CalculateRoutes } from '../calculate/routes';
import type { ProtocolsRoutes } from '../protocols/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { TimersRoutes } from '../timers/routes';

export type TabRoutes = {
  Calculate: NavigatorScreenParams<CalculateRoutes> | undefined;
  Protocols: NavigatorScreenParams<ProtocolsRoutes> | undefined;
  Timers: NavigatorScreenParams<TimersRoutes> | undefined;
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export const STACK_OPTIONS = { headerShown: false };
