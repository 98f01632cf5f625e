import type { FormInputs } from '@/lib/form/field';
import { formatEnteredQuantity, formatQuantity } from '@/lib/quantity/formatQuantity';

import { isRatioDilution } from './describeDilution';
import { evaluateDilution } from './evaluateDilution';

/** Returns the last result as one line for the hub, or null if `inputs` give no result. */
export function summarizeDilution(inputs: FormInputs): string | null {
  const outcome = evaluateDilution(inputs);
  if (outcome.status !== 'solved') return null;
  const { c1, v1, c2 } = outcome.terms;
  const change = isRatioDilution(outcome)
    ? formatEnteredQuantity(c1).text
    : `${formatQuantity(c1).text} → ${formatQuantity(c2).text}`;
  const stepCount = outcome.intermediates.length + 1;
  return `${change} · ${stepCount > 1 ? `${stepCount}\u00A0steps` : formatQuantity(v1).text}`;
}
