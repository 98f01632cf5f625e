import type { Tool } from '@/lib/calculators/tools';

export type CalculateRoutes = Record<'hub' | Tool, undefined>;
