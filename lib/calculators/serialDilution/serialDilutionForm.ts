import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { readField } from '@/lib/form/readField';
import { createCountRange, MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';
import {
  FOLD_UNITS,
  MASS_CONCENTRATION_UNITS,
  MOLARITY_UNITS,
  OTHER_CONCENTRATION_UNITS,
  VOLUME_UNITS,
} from '@/lib/quantity/units';

const TUBE_COUNT_FIELD: FieldDefinition = {
  name: 'tubeCount',
  label: 'Number of tubes',
  prompt: 'Enter the number of tubes',
  units: [''],
  range: createCountRange(24),
};

export const SERIES_FIELDS: readonly FieldDefinition[] = [
  {
    name: 'startConcentration',
    label: 'Stock',
    symbol: 'C₀',
    prompt: 'Enter the starting concentration',
    units: [
      ...MOLARITY_UNITS,
      ...MASS_CONCENTRATION_UNITS,
      ...OTHER_CONCENTRATION_UNITS,
      'cells/mL',
      'copies/µL',
      '×',
    ],
    defaultUnit: 'µM',
  },
  {
    name: 'fold',
    label: 'Fold per step',
    prompt: 'Enter the fold per step',
    units: FOLD_UNITS,
    range: { min: 1, isMinExclusive: true, message: 'Enter a fold greater than 1' },
  },
  {
    name: 'finalVolume',
    label: 'Volume per tube',
    prompt: 'Enter the final volume per tube',
    units: VOLUME_UNITS,
    defaultUnit: 'µL',
  },
];

export const SERIES_PARAMETER_FIELDS = [TUBE_COUNT_FIELD, MINIMUM_VOLUME_FIELD];

export function getSerialDilutionFields(): FieldDefinition[] {
  return [...SERIES_FIELDS, ...SERIES_PARAMETER_FIELDS];
}

/** Returns the number of tubes, or 0 while its field is not valid. */
export function readTubeCount(inputs: FormInputs): number {
  const reading = readField(inputs, TUBE_COUNT_FIELD);
  return reading.status === 'valid' ? reading.quantity.value.valueOf() : 0;
}
