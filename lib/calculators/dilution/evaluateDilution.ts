import Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { getSelectedOption } from '@/lib/form/optionGroup';
import { readFields } from '@/lib/form/readFields';
import { convertConcentration } from '@/lib/quantity/convertConcentration';
import { createQuantity, type Quantity, type Unit } from '@/lib/quantity/units';

import { getDilutionLayout, SOLVE_FOR_GROUP } from './dilutionForm';
import { type DilutionStep, planIntermediates } from './planIntermediates';
import { type DilutionTerm, solveDilution } from './solveDilution';
import { suggestFinalVolume } from './suggestFinalVolume';

export interface SolvedDilution {
  status: 'solved';
  unknown: DilutionTerm;
  /** All four terms, each known term in the unit in which it was entered. */
  terms: Record<DilutionTerm, Quantity>;
  /** C₁ in the unit of C₂, which is also the unit of each step's concentration. */
  convertedStock: Quantity;
  molarMass: Quantity | undefined;
  minimumUl: Fraction;
  intermediates: DilutionStep[];
  finalStep: DilutionStep;
}

export type DilutionOutcome =
  | SolvedDilution
  | { status: 'incomplete'; prompt: string }
  | { status: 'targetExceedsStock'; convertedStock: Quantity }
  | { status: 'transferExceedsFinalVolume' }
  | { status: 'incompatibleUnits'; stockUnit: Unit; targetUnit: Unit }
  | { status: 'finalVolumeTooSmall'; suggestedVolumeUl: Fraction; minimumUl: Fraction };

/** Derives the outcome of the Dilution form from its stored inputs. */
export function evaluateDilution(inputs: FormInputs): DilutionOutcome {
  const { termFields, parameterFields, hasFixedTarget } = getDilutionLayout(inputs);
  const { quantities, prompt } = readFields(inputs, [...termFields, ...parameterFields]);
  const { c1, v1, v2, molarMass, minimumVolume } = quantities;
  const c2 = hasFixedTarget ? createQuantity(1, '×') : quantities.c2;

  const enteredUnit = c2?.unit ?? c1?.unit ?? '';
  const unit = enteredUnit === '1:n' ? '×' : enteredUnit;
  const conversion = c1 && convertConcentration(c1, unit, molarMass?.value);
  if (c1 && conversion?.ok === false && conversion.error === 'incompatibleUnits') {
    return { status: 'incompatibleUnits', stockUnit: c1.unit, targetUnit: unit };
  }
  const stock = conversion?.ok ? conversion.quantity : undefined;

  const result = solveDilution({ c1: stock?.value, v1: v1?.value, c2: c2?.value, v2: v2?.value });
  if (!result.ok && result.error === 'targetExceedsStock' && stock) {
    return { status: result.error, convertedStock: stock };
  }
  if (!result.ok && result.error === 'transferExceedsFinalVolume') return { status: result.error };
  if (!result.ok || !minimumVolume || prompt) return { status: 'incomplete', prompt: prompt ?? '' };

  const unknown = getSelectedOption(inputs, SOLVE_FOR_GROUP);
  const minimumUl = minimumVolume.value;
  // A V₁ that the user typed is used as it is, so only a calculated V₁ is held to the minimum.
  const plan = planIntermediates(result.terms, unknown === 'v1' ? minimumUl : new Fraction(0));
  if (!plan.ok)
    return { status: plan.error, suggestedVolumeUl: suggestFinalVolume(result.terms, minimumUl), minimumUl };

  const convertedStock = { value: result.terms.c1, unit };
  const terms: SolvedDilution['terms'] = {
    c1: c1 ?? convertedStock,
    v1: v1 ?? { value: result.terms.v1, unit: 'µL' },
    c2: { value: result.terms.c2, unit },
    v2: v2 ?? { value: result.terms.v2, unit: 'µL' },
  };
  const { intermediates, finalStep } = plan;
  return { status: 'solved', unknown, terms, convertedStock, molarMass, minimumUl, intermediates, finalStep };
}
