import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Tool } from '@/lib/calculators/tools';

export type CalculateRoutes = Record<'hub' | Tool, undefined>;

export type TabRoutes = {
  Calculate: NavigatorScreenParams<CalculateRoutes> | undefined;
};

export const STACK_OPTIONS = { headerShown: false };
