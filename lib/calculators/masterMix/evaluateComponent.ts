import type Fraction from 'fraction.js';

import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { readFields } from '@/lib/form/readFields';
import { getUnitKind } from '@/lib/quantity/units';

export type ComponentOutcome =
  | { status: 'empty' }
  /** `prompt` is null if the row lacks only the reaction volume. */
  | { status: 'incomplete'; prompt: string | null }
  | { status: 'impossible'; title: string; message: string }
  | { status: 'solved'; perReactionUl: Fraction };

/** Derives a component's volume per reaction. Requires its `fields`: one volume, or a stock and a final concentration. */
export function evaluateComponent(
  inputs: FormInputs,
  fields: readonly FieldDefinition[],
  reactionUl: Fraction | undefined,
): ComponentOutcome {
  const { quantities, prompt } = readFields(inputs, fields);
  if (prompt) return { status: 'incomplete', prompt };
  const [volumeOrStock, final] = fields.map(({ name }) => quantities[name]);
  if (!volumeOrStock) return { status: 'empty' };
  if (!final) return { status: 'solved', perReactionUl: volumeOrStock.value };

  const stock = volumeOrStock;
  if (getUnitKind(stock.unit) !== getUnitKind(final.unit)) {
    return {
      status: 'impossible',
      title: 'These units don’t convert',
      message: `Stock is in ${stock.unit} and final in ${final.unit}. Use one kind of unit.`,
    };
  }
  if (final.value.gt(stock.value))
    return {
      status: 'impossible',
      title: 'Final exceeds stock',
      message: 'The final concentration is above the stock’s',
    };
  if (!reactionUl) return { status: 'incomplete', prompt: null };
  return { status: 'solved', perReactionUl: reactionUl.mul(final.value).div(stock.value) };
}
