import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { getSelectedOption, type OptionGroup } from '@/lib/form/optionGroup';
import { readField } from '@/lib/form/readField';
import { type Unit, VOLUME_UNITS } from '@/lib/quantity/units';

type ComponentMode = 'concentration' | 'volume';

export const MAX_COMPONENT_NAME_LENGTH = 40;

const CONCENTRATION_UNITS = [
  '×',
  'mM',
  'µM',
  'nM',
  'U/µL',
  'M',
  'pM',
  'mg/mL',
  'µg/mL',
  'ng/mL',
  'µg/µL',
  'ng/µL',
  'U/mL',
  '%',
] as const;

const MODE_OPTIONS = [
  { value: 'concentration', label: 'Conc.' },
  { value: 'volume', label: 'µL' },
] as const;

export function getComponentNameKey(index: number): string {
  return `componentName-${index}`;
}

export function getDefaultComponentName(index: number): string {
  return `Component ${index + 1}`;
}

export function getComponentName(inputs: FormInputs, index: number): string {
  return inputs[getComponentNameKey(index)]?.trim() || getDefaultComponentName(index);
}

export function getComponentModeGroup(index: number): OptionGroup<ComponentMode> {
  return {
    name: `component-${index}`,
    label: `${getDefaultComponentName(index)} given as`,
    defaultValue: 'concentration',
    options: MODE_OPTIONS,
  };
}

function createFields(
  index: number,
  mode: ComponentMode,
  isEmpty: boolean,
  stockUnit: Unit,
): FieldDefinition[] {
  // An empty row is ignored. Once it has any text, all its fields are required.
  const common = { isOptional: isEmpty, isSecondary: !isEmpty, placeholder: '' };
  if (mode === 'volume') {
    return [
      {
        ...common,
        name: `volumePerReaction-${index}`,
        label: 'Per reaction',
        prompt: 'Enter the volume',
        units: VOLUME_UNITS,
        defaultUnit: 'µL',
      },
    ];
  }
  return [
    {
      ...common,
      name: `stockConcentration-${index}`,
      label: 'Stock',
      prompt: 'Enter the stock concentration',
      units: CONCENTRATION_UNITS,
    },
    {
      ...common,
      name: `finalConcentration-${index}`,
      label: 'Final',
      prompt: 'Enter the final concentration',
      units: CONCENTRATION_UNITS,
      defaultUnit: stockUnit,
    },
  ];
}

const fieldCache = new Map<string, readonly FieldDefinition[]>();

function getCachedFields(...layout: Parameters<typeof createFields>): readonly FieldDefinition[] {
  const cacheKey = layout.join();
  const fields = fieldCache.get(cacheKey) ?? createFields(...layout);
  fieldCache.set(cacheKey, fields);
  return fields;
}

/** Returns the fields of one component. The final concentration starts in the unit of the stock. */
export function getComponentFields(inputs: FormInputs, index: number): readonly FieldDefinition[] {
  const mode = getSelectedOption(inputs, getComponentModeGroup(index));
  const readings = getCachedFields(index, mode, false, '×').map((field) => readField(inputs, field));
  const isEmpty = readings.every(({ status }) => status === 'empty');
  return getCachedFields(index, mode, isEmpty, readings[0]?.unit ?? '×');
}

export function findEmptyComponentField(inputs: FormInputs, index: number): FieldDefinition | undefined {
  return getComponentFields(inputs, index).find((field) => readField(inputs, field).status === 'empty');
}
