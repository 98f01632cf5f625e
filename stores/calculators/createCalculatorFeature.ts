import type { Feature } from '../feature';
import type { FeatureContext } from '../storeContext';
import { createCalculatorStore } from './calculatorStore';
import { createCellCountStore } from './cellCountStore';

export function createCalculatorFeature(context: FeatureContext) {
  const calculators = createCalculatorStore(context, context.settings);
  const cellCounts = createCellCountStore(context);
  const feature: Feature = { collections: [calculators, cellCounts] };
  return { stores: { calculators, cellCounts }, feature };
}
