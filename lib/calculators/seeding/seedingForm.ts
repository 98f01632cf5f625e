import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { getSelectedOption, type OptionGroup } from '@/lib/form/optionGroup';
import { createCountRange, EXTRA_PERCENT_FIELD, MINIMUM_VOLUME_FIELD } from '@/lib/form/sharedFields';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import { VOLUME_UNITS } from '@/lib/quantity/units';

import { getPlateCapacity, PLATE_FORMATS, type PlateFormat } from './plateFormats';

type DensityMode = 'cellsPerWell' | 'cellsPerCm2';

export const PLATE_GROUP: OptionGroup<string> = {
  name: 'plate',
  label: 'Plate format',
  defaultValue: '96',
  options: [
    ...Object.keys(PLATE_FORMATS).map((value) => ({ value, label: value })),
    { value: 'custom', label: 'Custom' },
  ],
};

export const DENSITY_GROUP: OptionGroup<DensityMode> = {
  name: 'density',
  label: 'Seed by',
  defaultValue: 'cellsPerWell',
  options: [
    { value: 'cellsPerWell', label: 'Cells per well' },
    { value: 'cellsPerCm2', label: 'Cells per cm²' },
  ],
};

const DENSITY_FIELDS: Record<DensityMode, FieldDefinition> = {
  cellsPerWell: {
    name: 'cellsPerWell',
    label: 'Seed at',
    prompt: 'Enter the cells per well',
    units: ['cells/well'],
  },
  cellsPerCm2: {
    name: 'cellsPerCm2',
    label: 'Seed at',
    prompt: 'Enter the cells per cm²',
    units: ['cells/cm²'],
  },
};

export const SUSPENSION_FIELD: FieldDefinition = {
  name: 'cellsPerMl',
  label: 'Suspension',
  prompt: 'Enter the cells/mL of your suspension',
  units: ['cells/mL'],
  isSecondary: true,
};

/** Each format keeps its own edits, so that one maker's well area is never applied to another format. */
function createPlateFields(format?: PlateFormat) {
  const capacityText = format && String(getPlateCapacity(format));
  const createField = (field: FieldDefinition): FieldDefinition => ({
    ...field,
    storageKey: `${capacityText ?? 'custom'}.${field.name}`,
    isSecondary: true,
  });
  const requiredArea = createField({
    name: 'wellArea',
    label: 'Area per well',
    prompt: 'Enter the growth area of one well',
    units: ['cm²'],
    defaultText: format?.wellAreaCm2,
  });
  const wellFields = [
    createField({
      name: 'wellCount',
      label: 'Wells',
      prompt: 'Enter the number of wells',
      units: [''],
      range: createCountRange(10_000),
      defaultText: capacityText,
    }),
    createField({
      name: 'volumePerWell',
      label: 'Volume per well',
      prompt: 'Enter the volume per well',
      units: VOLUME_UNITS,
      defaultText: format?.volumePerWell[0],
      defaultUnit: format?.volumePerWell[1] ?? 'µL',
    }),
  ];
  return { wellFields, requiredArea, optionalArea: { ...requiredArea, isOptional: true } };
}

const getStandardPlateFields = memoizeByIdentity((format: PlateFormat) => createPlateFields(format));
const CUSTOM_PLATE_FIELDS = createPlateFields();

/** Returns the selected standard plate, or undefined for a custom one. */
export function getPlateFormat(inputs: FormInputs): PlateFormat | undefined {
  return PLATE_FORMATS[getSelectedOption(inputs, PLATE_GROUP)];
}

export type SeedingLayout = Record<'cellFields' | 'wellFields' | 'parameterFields', FieldDefinition[]>;

export function getSeedingLayout(inputs: FormInputs): SeedingLayout {
  const format = getPlateFormat(inputs);
  const densityMode = getSelectedOption(inputs, DENSITY_GROUP);
  const { wellFields, requiredArea, optionalArea } = format
    ? getStandardPlateFields(format)
    : CUSTOM_PLATE_FIELDS;
  return {
    cellFields: [DENSITY_FIELDS[densityMode], SUSPENSION_FIELD],
    wellFields,
    parameterFields: [densityMode === 'cellsPerCm2' ? requiredArea : optionalArea, EXTRA_PERCENT_FIELD],
  };
}

export function getSeedingFields(inputs: FormInputs): FieldDefinition[] {
  const { cellFields, wellFields, parameterFields } = getSeedingLayout(inputs);
  return [...cellFields, ...wellFields, ...parameterFields, MINIMUM_VOLUME_FIELD];
}
