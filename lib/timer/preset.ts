import * as v from 'valibot';

import { wholeNumberSchema } from '@/lib/wholeNumberSchema';

import type { TimerRequest } from './timer';

export const presetSchema = v.object({
  id: v.string(),
  name: v.string(),
  durationSec: wholeNumberSchema,
  order: wholeNumberSchema,
  colorIndex: wholeNumberSchema,
});

export type QuickPreset = v.InferOutput<typeof presetSchema>;

export type PresetDraft = Pick<QuickPreset, 'name' | 'durationSec'>;

export const DEFAULT_PRESETS: readonly QuickPreset[] = [
  { id: 'default-spin', name: 'Spin', durationSec: 60, order: 0, colorIndex: 0 },
  { id: 'default-wash', name: 'Wash', durationSec: 300, order: 1, colorIndex: 1 },
  { id: 'default-block', name: 'Block', durationSec: 3600, order: 2, colorIndex: 2 },
];

export function sortPresets(presets: readonly QuickPreset[]): QuickPreset[] {
  return [...presets].sort((first, second) => first.order - second.order);
}

export function createPresetRequest({
  name,
  durationSec,
  colorIndex,
}: Omit<QuickPreset, 'id' | 'order'>): TimerRequest {
  return { label: name, durationSec, colorIndex };
}
