import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { getSelectedOption, type OptionGroup } from '@/lib/form/optionGroup';
import { readField } from '@/lib/form/readField';
import { MINIMUM_VOLUME_FIELD, MOLAR_MASS_FIELD } from '@/lib/form/sharedFields';
import { requiresMolarMass } from '@/lib/quantity/convertConcentration';
import {
  FOLD_UNITS,
  getUnitKind,
  MASS_CONCENTRATION_UNITS,
  MOLARITY_UNITS,
  OTHER_CONCENTRATION_UNITS,
  type Unit,
  VOLUME_UNITS,
} from '@/lib/quantity/units';

import type { DilutionTerm } from './solveDilution';

export type DilutionMode = 'molar' | 'mass' | 'fold';

export const MODE_GROUP: OptionGroup<DilutionMode> = {
  name: 'mode',
  label: 'Mode',
  defaultValue: 'molar',
  options: [
    { value: 'molar', label: 'Molar' },
    { value: 'mass', label: 'Mass' },
    { value: 'fold', label: 'Fold' },
  ],
};

export const TERM_SYMBOLS: Record<DilutionTerm, string> = { c1: 'C₁', v1: 'V₁', c2: 'C₂', v2: 'V₂' };

export const SOLVE_FOR_GROUP: OptionGroup<DilutionTerm> = {
  name: 'solveFor',
  label: 'Solve for',
  defaultValue: 'v1',
  options: (['c1', 'v1', 'c2', 'v2'] as const).map((value) => ({ value, label: TERM_SYMBOLS[value] })),
};

const STOCK = { name: 'c1', label: 'Stock', symbol: TERM_SYMBOLS.c1, prompt: 'Enter a stock concentration' };
const TARGET = {
  name: 'c2',
  label: 'Target',
  symbol: TERM_SYMBOLS.c2,
  prompt: 'Enter a target concentration',
};

interface ConcentrationFields {
  stock: FieldDefinition;
  target: FieldDefinition;
}

function createConcentrationFields(
  mode: DilutionMode,
  units: FieldDefinition['units'],
  stockUnit: Unit,
  targetUnit: Unit,
): ConcentrationFields {
  return {
    stock: { ...STOCK, storageKey: `${mode}.c1`, units, defaultUnit: stockUnit },
    target: { ...TARGET, storageKey: `${mode}.c2`, units, defaultUnit: targetUnit },
  };
}

const CONCENTRATION_FIELDS: Record<DilutionMode, ConcentrationFields> = {
  molar: createConcentrationFields('molar', [...MOLARITY_UNITS, ...MASS_CONCENTRATION_UNITS], 'mM', 'µM'),
  mass: createConcentrationFields(
    'mass',
    [...MASS_CONCENTRATION_UNITS, ...MOLARITY_UNITS, ...OTHER_CONCENTRATION_UNITS],
    'mg/mL',
    'µg/mL',
  ),
  fold: {
    stock: {
      ...STOCK,
      storageKey: 'fold.c1',
      label: 'Fold',
      prompt: 'Enter the fold, such as 10× or 1:1000',
      units: FOLD_UNITS,
    },
    target: { ...TARGET, storageKey: 'fold.c2', units: ['×'], defaultText: '1', isSecondary: true },
  },
};

/** Returns mass mode's target field with `stockUnit` as its default, and the units of that kind on the keypad. */
function createMatchingTarget(stockUnit: Unit): FieldDefinition {
  const { target } = CONCENTRATION_FIELDS.mass;
  const otherUnits = target.units.filter((unit) => unit !== stockUnit);
  const sameKindUnits = otherUnits.filter((unit) => getUnitKind(unit) === getUnitKind(stockUnit));
  return {
    ...target,
    units: [stockUnit, ...new Set([...sameKindUnits, ...otherUnits])],
    defaultUnit: stockUnit,
  };
}

/** The target field for each stock unit that converts to none of the default keypad units. */
const MATCHING_TARGETS = new Map<Unit, FieldDefinition>(
  OTHER_CONCENTRATION_UNITS.map((unit) => [unit, createMatchingTarget(unit)]),
);

const STOCK_VOLUME_FIELD: FieldDefinition = {
  name: 'v1',
  label: 'Stock volume',
  symbol: TERM_SYMBOLS.v1,
  prompt: 'Enter a stock volume',
  units: VOLUME_UNITS,
  defaultUnit: 'µL',
};

export const FINAL_VOLUME_FIELD: FieldDefinition = {
  name: 'v2',
  label: 'Final volume',
  symbol: TERM_SYMBOLS.v2,
  prompt: 'Enter a final volume',
  units: VOLUME_UNITS,
  defaultUnit: 'mL',
};

const REQUIRED_MOLAR_MASS_FIELD = {
  ...MOLAR_MASS_FIELD,
  prompt: 'Enter the molar mass to convert between mass and molar units',
};
const OPTIONAL_MOLAR_MASS_FIELD = { ...MOLAR_MASS_FIELD, isOptional: true, isSecondary: true };

export interface DilutionLayout {
  /** The known terms of C₁V₁ = C₂V₂. */
  termFields: FieldDefinition[];
  parameterFields: FieldDefinition[];
  /** The fold is a ratio, so the target is 1× and has no field. */
  hasFixedTarget: boolean;
}

export function getDilutionLayout(inputs: FormInputs): DilutionLayout {
  const mode = getSelectedOption(inputs, MODE_GROUP);
  const unknown = getSelectedOption(inputs, SOLVE_FOR_GROUP);
  const { stock, target: defaultTarget } = CONCENTRATION_FIELDS[mode];
  const hasBothConcentrations = unknown === 'v1' || unknown === 'v2';
  const stockUnit = readField(inputs, stock).unit;
  const target = MATCHING_TARGETS.get(stockUnit) ?? defaultTarget;
  const hasFixedTarget = hasBothConcentrations && stockUnit === '1:n';
  const needsMolarMass =
    hasBothConcentrations && requiresMolarMass(stockUnit, readField(inputs, target).unit);
  const molarMassField = needsMolarMass ? REQUIRED_MOLAR_MASS_FIELD : OPTIONAL_MOLAR_MASS_FIELD;
  return {
    termFields: [stock, STOCK_VOLUME_FIELD, target, FINAL_VOLUME_FIELD].filter(
      (field) => field.name !== unknown && !(hasFixedTarget && field === target),
    ),
    parameterFields: mode === 'fold' ? [MINIMUM_VOLUME_FIELD] : [molarMassField, MINIMUM_VOLUME_FIELD],
    hasFixedTarget,
  };
}

export function getDilutionFields(inputs: FormInputs): FieldDefinition[] {
  const { termFields, parameterFields } = getDilutionLayout(inputs);
  return [...termFields, ...parameterFields];
}
