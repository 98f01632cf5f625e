import type Fraction from 'fraction.js';

import { convertConcentration, requiresMolarMass } from '@/lib/quantity/convertConcentration';
import { formatNumber, roundSignificant } from '@/lib/quantity/formatNumber';
import { formatEnteredQuantity, formatQuantity } from '@/lib/quantity/formatQuantity';
import { getUnitKind } from '@/lib/quantity/units';

import { describeMinimum, isBelowMinimum } from '../pipetting';
import type { SolvedDilution } from './evaluateDilution';

export function formatFold(fold: Fraction): string {
  return `${formatQuantity({ value: fold, unit: '' }).text}-fold`;
}

export function isRatioDilution({ terms: { c1, c2 } }: SolvedDilution): boolean {
  return c1.unit === '1:n' && c2.value.equals(1);
}

/** States the fold and what the dilution makes. */
export function describeProduct(dilution: SolvedDilution): string {
  const { c1, v1, c2, v2 } = dilution.terms;
  const volume = formatQuantity(v2).text;
  if (v1.value.equals(v2.value)) return `No diluent needed · use ${volume} of stock as it is`;
  if (isRatioDilution(dilution)) {
    const { text, clipboardText } = formatEnteredQuantity(c1);
    return `${text} is 1 part in ${clipboardText} in total · makes ${volume}`;
  }
  return `${formatFold(v2.value.div(v1.value))} dilution · makes ${volume} at ${formatQuantity(c2).text}`;
}

/** Names a volume of the last step that is below the minimum, or returns null. */
export function describeWarning({
  finalStep: { transferUl, diluentUl },
  minimumUl,
}: SolvedDilution): string | null {
  const limit = describeMinimum(minimumUl);
  if (transferUl.lt(minimumUl)) return `The stock volume is ${limit}`;
  return isBelowMinimum(diluentUl, minimumUl) ? `The diluent volume is ${limit}` : null;
}

function describeConversion({
  unknown,
  terms: { c1, c2 },
  convertedStock,
  molarMass,
}: SolvedDilution): string | null {
  if (requiresMolarMass(c1.unit, c2.unit)) {
    return `Stock: ${formatEnteredQuantity(c1).text} = ${formatQuantity(convertedStock).text}`;
  }
  const [label, concentration] = unknown === 'c1' ? (['Stock', c1] as const) : (['Target', c2] as const);
  const otherUnit = getUnitKind(concentration.unit) === 'molarity' ? 'mg/mL' : 'M';
  const conversion = convertConcentration(concentration, otherUnit, molarMass?.value);
  return conversion.ok
    ? `${label}: ${formatQuantity(concentration).text} = ${formatQuantity(conversion.quantity).text}`
    : null;
}

function describeTransferShare({ intermediates, finalStep }: SolvedDilution): string {
  const percentage = formatNumber(finalStep.fold.inverse().mul(100)).text;
  return `${intermediates.length > 0 ? 'The last transfer' : 'Stock'} is ${percentage}% of the final volume`;
}

/** Returns whether the last diluent volume rounds to V₂, so that the instruction is to bring the tube to V₂. */
export function isBroughtToVolume({ finalStep, terms }: SolvedDilution): boolean {
  return roundSignificant(finalStep.diluentUl).equals(roundSignificant(terms.v2.value));
}

/** Lists a mass–molar conversion, if there is one, and the last transfer as a share of V₂. */
export function listNotes(dilution: SolvedDilution): string[] {
  return [describeConversion(dilution), describeTransferShare(dilution)].filter((note) => note !== null);
}
