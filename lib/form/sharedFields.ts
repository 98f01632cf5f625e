import { MOLAR_MASS_UNITS, VOLUME_UNITS } from '@/lib/quantity/units';
import type { Settings } from '@/lib/settings';

import type { FieldDefinition, FieldRange, FormInputs } from './field';

/** Returns the range of the integers from 1 to `max`. */
export function createCountRange(max: number): FieldRange {
  return { min: 1, max, isInteger: true, message: `Enter a whole number from 1 to ${max}` };
}

export const MINIMUM_VOLUME_FIELD: FieldDefinition = {
  name: 'minimumVolume',
  label: 'Minimum volume',
  prompt: 'Enter the smallest volume you can pipette',
  units: VOLUME_UNITS,
  defaultUnit: 'µL',
  isSecondary: true,
};

export const EXTRA_PERCENT_FIELD: FieldDefinition = {
  name: 'extraPct',
  label: 'Extra',
  prompt: 'Enter the extra percentage',
  units: ['%'],
  range: { min: 0, max: 50, message: 'Enter 0 to 50%' },
  isSecondary: true,
};

export const MOLAR_MASS_FIELD: FieldDefinition = {
  name: 'molarMass',
  label: 'Molar mass',
  prompt: 'Enter the molar mass',
  units: MOLAR_MASS_UNITS,
};

/** Returns the inputs that every tool takes from Settings until they are edited in that tool. */
export function getSettingsInputs(settings: Settings): FormInputs {
  return {
    [MINIMUM_VOLUME_FIELD.name]: String(settings.minPipetteUl),
    [EXTRA_PERCENT_FIELD.name]: String(settings.defaultExtraPct),
  };
}
