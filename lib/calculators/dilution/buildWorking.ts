import { requiresMolarMass } from '@/lib/quantity/convertConcentration';
import {
  formatEnteredQuantity,
  formatInUnit,
  formatQuantity,
  formatVolume,
} from '@/lib/quantity/formatQuantity';
import { getUnitKind, type Quantity } from '@/lib/quantity/units';

import { TERM_SYMBOLS } from './dilutionForm';
import type { SolvedDilution } from './evaluateDilution';
import type { DilutionTerm } from './solveDilution';

export interface WorkingSection {
  title: string;
  lines: string[];
}

const WORKING_DIGIT_COUNT = 6;

/** For each unknown: the two factors and the divisor of the rearranged equation. */
const REARRANGEMENTS: Record<DilutionTerm, readonly [DilutionTerm, DilutionTerm, DilutionTerm]> = {
  c1: ['c2', 'v2', 'v1'],
  v1: ['c2', 'v2', 'c1'],
  c2: ['c1', 'v1', 'v2'],
  v2: ['c1', 'v1', 'c2'],
};

function formatTerm({ value, unit }: Quantity): string {
  return formatInUnit(value, unit, WORKING_DIGIT_COUNT).text;
}

function listConversions({
  unknown,
  terms: { c1, v1, v2 },
  convertedStock,
  molarMass,
}: SolvedDilution): string[] {
  if (unknown === 'c1' || unknown === 'c2') {
    return v1.unit === v2.unit
      ? []
      : [`V₁ = ${formatEnteredQuantity(v1).text} = ${formatTerm({ ...v1, unit: v2.unit })}`];
  }
  const enteredStock = `C₁ = ${formatEnteredQuantity(c1).text}`;
  if (!molarMass || !requiresMolarMass(c1.unit, convertedStock.unit)) {
    return c1.unit === convertedStock.unit ? [] : [`${enteredStock} = ${formatTerm(convertedStock)}`];
  }
  const [baseUnit, operator] =
    getUnitKind(c1.unit) === 'molarity' ? (['M', '×'] as const) : (['g/L', '÷'] as const);
  const baseStock = formatTerm({ ...c1, unit: baseUnit });
  return [
    ...(c1.unit === baseUnit ? [] : [`${enteredStock} = ${baseStock}`]),
    `C₁ = ${baseStock} ${operator} ${formatTerm({ ...molarMass, unit: 'g/mol' })} = ${formatTerm(convertedStock)}`,
  ];
}

function listEquations({ unknown, terms, convertedStock }: SolvedDilution): string[] {
  const isVolumePairKnown = unknown === 'c1' || unknown === 'c2';
  const commonTerms = {
    ...terms,
    c1: convertedStock,
    v1: isVolumePairKnown ? { ...terms.v1, unit: terms.v2.unit } : terms.v1,
  };
  // Parentheses keep the × of a fold or of scientific notation apart from the operator.
  const formatOperand = (term: DilutionTerm) => formatTerm(commonTerms[term]).replace(/.*×.*/, '($&)');
  const [firstFactor, secondFactor, divisor] = REARRANGEMENTS[unknown];
  return [
    `${TERM_SYMBOLS[firstFactor]} × ${TERM_SYMBOLS[secondFactor]} ÷ ${TERM_SYMBOLS[divisor]}`,
    `${formatOperand(firstFactor)} × ${formatOperand(secondFactor)} ÷ ${formatOperand(divisor)}`,
    formatQuantity(terms[unknown]).text,
  ].map((expression) => `${TERM_SYMBOLS[unknown]} = ${expression}`);
}

function listIntermediateSteps({ terms, intermediates, finalStep }: SolvedDilution): string[] {
  if (intermediates.length === 0) return [];
  const factors = [formatQuantity(terms.v1).text, ...intermediates.map(({ fold }) => fold.toString())];
  return [
    ...intermediates.map(
      ({ transferUl, diluentUl, fold }, index) =>
        `Tube ${index + 1}: ${formatVolume(transferUl.add(diluentUl)).text} ÷ ${formatVolume(transferUl).text} = ${fold.toString()}-fold`,
    ),
    `Last transfer = ${factors.join(' × ')} = ${formatVolume(finalStep.transferUl).text}`,
  ];
}

/** Writes out the calculation with the user's numbers, so that it can be checked by hand. */
export function buildWorking(dilution: SolvedDilution): WorkingSection[] {
  const { terms, finalStep } = dilution;
  const diluentLine = `${formatQuantity(terms.v2).text} − ${formatVolume(finalStep.transferUl).text} = ${formatVolume(finalStep.diluentUl).text}`;
  return [
    { title: 'Match the units', lines: listConversions(dilution) },
    { title: 'Solve C₁V₁ = C₂V₂', lines: listEquations(dilution) },
    { title: 'Intermediates', lines: listIntermediateSteps(dilution) },
    { title: 'Diluent', lines: [diluentLine] },
  ].filter(({ lines }) => lines.length > 0);
}
