import type { FormInputs } from '@/lib/form/field';
import { formatCount } from '@/lib/formatCount';
import { formatVolume } from '@/lib/quantity/formatQuantity';

import { describeExtra, describeMinimum } from '../pipetting';
import { evaluateMasterMix, type SolvedMix } from './evaluateMasterMix';

export function describeMix({ mix, reactionCount, extraPct }: SolvedMix): string {
  return `Makes ${formatVolume(mix.totalUl).text} for ${formatCount(reactionCount.valueOf(), 'reaction')}${describeExtra(extraPct)}`;
}

/** Counts the totals that are below the minimum, or returns null if there are none. */
export function describeMixWarning({ water, components, minimumUl }: SolvedMix): string | null {
  const rows = [water, ...components.map(({ volumes }) => volumes)];
  const flaggedCount = rows.filter((volumes) => volumes?.isBelowMinimum).length;
  if (flaggedCount === 0) return null;
  return `${formatCount(flaggedCount, 'total')} in the table ${flaggedCount === 1 ? 'is' : 'are'} ${describeMinimum(minimumUl)}`;
}

/** Returns the last result as one line for the hub, or null if `inputs` give no result. */
export function summarizeMasterMix(inputs: FormInputs): string | null {
  const outcome = evaluateMasterMix(inputs);
  if (outcome.status !== 'solved') return null;
  return `${formatCount(outcome.reactionCount.valueOf(), 'reaction')} · ${formatVolume(outcome.mix.totalUl).text} of mix`;
}
