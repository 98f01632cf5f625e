import type { Feature } from '../feature';
import type { FeatureContext } from '../storeContext';
import { createCalculatorStore } from './calculatorStore';
import { createCellCounter } from './cellCounter';
import { createCellCountStore } from './cellCountStore';
import { createDefaultInputSource } from './defaultInputSource';

export function createCalculatorFeature(context: FeatureContext) {
  const cellCounts = createCellCountStore(context);
  const calculators = createCalculatorStore(context, createDefaultInputSource(context.settings, cellCounts));
  const cellCounter = createCellCounter(context, calculators, cellCounts);
  const feature: Feature = { collections: [calculators, cellCounts] };
  return { stores: { calculators, cellCounts, cellCounter }, feature };
}
