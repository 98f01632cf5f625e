import type { Feature } from '../feature';
import type { FeatureContext } from '../storeContext';
import { createTicker } from './createTicker';
import { createPresetStore } from './presetStore';
import { createTimerStore } from './timerStore';

export function createTimerFeature(context: FeatureContext) {
  const timers = createTimerStore(context);
  const presets = createPresetStore(context);
  const feature: Feature = { collections: [timers, presets] };
  return { stores: { timers, presets, ticker: createTicker(context.services) }, feature };
}
