import * as v from 'valibot';

export const settingsSchema = v.object({
  minPipetteUl: v.pipe(v.number(), v.gtValue(0)),
  defaultExtraPct: v.pipe(v.number(), v.minValue(0)),
  speechRate: v.pipe(v.number(), v.gtValue(0)),
  haptics: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  minPipetteUl: 0.5,
  defaultExtraPct: 10,
  speechRate: 1,
  haptics: true,
};
