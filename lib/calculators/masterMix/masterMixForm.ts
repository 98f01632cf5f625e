import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { createCountRange, EXTRA_PERCENT_FIELD, MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import { VOLUME_UNITS } from '@/lib/quantity/units';

import { getComponentFields } from './componentForm';
import { getComponentCount } from './componentRows';

export const SCALE_FIELDS: readonly FieldDefinition[] = [
  {
    name: 'reactionCount',
    label: 'Reactions',
    prompt: 'Enter the number of reactions',
    units: [''],
    range: createCountRange(384),
  },
  EXTRA_PERCENT_FIELD,
];

export const WELL_FIELDS: readonly FieldDefinition[] = [
  {
    name: 'reactionVolume',
    label: 'Reaction volume',
    prompt: 'Enter the reaction volume',
    units: VOLUME_UNITS,
    defaultUnit: 'µL',
    isSecondary: true,
  },
  {
    name: 'templateVolume',
    label: 'Template per well',
    prompt: 'Enter the template per well, or 0 for none',
    units: VOLUME_UNITS,
    defaultUnit: 'µL',
    range: { min: 0, message: 'Enter 0 or more' },
    isSecondary: true,
  },
];

/** Returns the fields of each component row. */
export const listComponentFields = memoizeByIdentity((inputs: FormInputs) =>
  Array.from({ length: getComponentCount(inputs) }, (_, index) => getComponentFields(inputs, index)),
);

export function getMasterMixFields(inputs: FormInputs): FieldDefinition[] {
  return [...SCALE_FIELDS, ...WELL_FIELDS, ...listComponentFields(inputs).flat(), MINIMUM_VOLUME_FIELD];
}
