import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { getSelectedOption, type OptionGroup } from '@/lib/form/optionGroup';
import { MOLAR_MASS_FIELD } from '@/lib/form/sharedFields';
import { MOLARITY_UNITS, VOLUME_UNITS } from '@/lib/quantity/units';

type SolutionMode = 'molarity' | 'percentWv';

export const SOLUTION_MODE_GROUP: OptionGroup<SolutionMode> = {
  name: 'mode',
  label: 'Mode',
  defaultValue: 'molarity',
  options: [
    { value: 'molarity', label: 'Molarity' },
    { value: 'percentWv', label: '% w/v' },
  ],
};

const TARGET = { name: 'concentration', label: 'Concentration', prompt: 'Enter a target concentration' };

const VOLUME_FIELD: FieldDefinition = {
  name: 'volume',
  label: 'Volume',
  prompt: 'Enter the volume to make',
  units: VOLUME_UNITS,
  defaultUnit: 'mL',
};

const FIELDS_BY_MODE: Record<SolutionMode, readonly FieldDefinition[]> = {
  molarity: [
    { ...TARGET, storageKey: 'molarity.concentration', units: MOLARITY_UNITS },
    VOLUME_FIELD,
    MOLAR_MASS_FIELD,
  ],
  percentWv: [
    { ...TARGET, storageKey: 'percentWv.concentration', units: ['% w/v', 'mg/mL', 'µg/mL', 'g/L', 'mg/L'] },
    VOLUME_FIELD,
  ],
};

export function getSolutionFields(inputs: FormInputs): readonly FieldDefinition[] {
  return FIELDS_BY_MODE[getSelectedOption(inputs, SOLUTION_MODE_GROUP)];
}
