import Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { readFields } from '@/lib/form/readFields';
import { MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';

import { addExtra, isBelowMinimum } from '../pipetting';
import { getComponentName } from './componentForm';
import { type ComponentOutcome, evaluateComponent } from './evaluateComponent';
import { listComponentFields, SCALE_FIELDS, WELL_FIELDS } from './masterMixForm';

/** One row of the pipetting table. */
export interface MixVolumes {
  perReactionUl: Fraction;
  totalUl: Fraction;
  isBelowMinimum: boolean;
}

export interface MixComponent {
  name: string;
  outcome: ComponentOutcome;
  /** Present as soon as this row, the reaction count and the extra are valid. */
  volumes: MixVolumes | undefined;
}

export interface SolvedMix {
  status: 'solved';
  components: MixComponent[];
  water: MixVolumes;
  /** Water and all components, without the template. */
  mix: MixVolumes;
  templateUl: Fraction;
  reactionCount: Fraction;
  extraPct: Fraction;
  minimumUl: Fraction;
}

type MixProblem =
  | { status: 'incomplete'; prompt: string }
  | { status: 'impossibleComponent'; name: string; title: string }
  | { status: 'reactionVolumeExceeded'; excessUl: Fraction };

export type MixOutcome = SolvedMix | (MixProblem & { components: MixComponent[] });

function findComponentPrompt(components: readonly MixComponent[]): string | null {
  for (const { name, outcome } of components) {
    if (outcome.status === 'incomplete' && outcome.prompt) return `${outcome.prompt} for ${name}`;
  }
  return null;
}

/** Derives the outcome of the Master mix form from its stored inputs. */
export const evaluateMasterMix = memoizeByIdentity((inputs: FormInputs): MixOutcome => {
  const formReading = readFields(inputs, [...SCALE_FIELDS, ...WELL_FIELDS, MINIMUM_VOLUME_FIELD]);
  const { reactionCount, extraPct, reactionVolume, templateVolume, minimumVolume } = formReading.quantities;
  const scale = reactionCount && extraPct && addExtra(reactionCount.value, extraPct.value);
  const scaleVolume = (perReactionUl: Fraction, factor: Fraction): MixVolumes => {
    const totalUl = perReactionUl.mul(factor);
    return {
      perReactionUl,
      totalUl,
      isBelowMinimum: !!minimumVolume && isBelowMinimum(totalUl, minimumVolume.value),
    };
  };

  const components = listComponentFields(inputs).map((fields, index): MixComponent => {
    const outcome = evaluateComponent(inputs, fields, reactionVolume?.value);
    const volumes =
      scale && outcome.status === 'solved' ? scaleVolume(outcome.perReactionUl, scale) : undefined;
    return { name: getComponentName(inputs, index), outcome, volumes };
  });
  for (const { name, outcome } of components) {
    if (outcome.status === 'impossible')
      return { status: 'impossibleComponent', name, title: outcome.title, components };
  }

  const occupiedUl = components.reduce(
    (sum, { outcome }) => (outcome.status === 'solved' ? sum.add(outcome.perReactionUl) : sum),
    templateVolume?.value ?? new Fraction(0),
  );
  // A missing input can only add volume, so this error does not wait for one.
  if (reactionVolume?.value.lt(occupiedUl)) {
    return { status: 'reactionVolumeExceeded', excessUl: occupiedUl.sub(reactionVolume.value), components };
  }

  const prompt = formReading.prompt ?? findComponentPrompt(components);
  if (
    !scale ||
    !reactionVolume ||
    !templateVolume ||
    !minimumVolume ||
    prompt ||
    !components.some(({ volumes }) => volumes)
  ) {
    return { status: 'incomplete', prompt: prompt ?? 'Enter a component', components };
  }
  return {
    status: 'solved',
    components,
    water: scaleVolume(reactionVolume.value.sub(occupiedUl), scale),
    mix: scaleVolume(reactionVolume.value.sub(templateVolume.value), scale),
    templateUl: templateVolume.value,
    reactionCount: reactionCount.value,
    extraPct: extraPct.value,
    minimumUl: minimumVolume.value,
  };
});
