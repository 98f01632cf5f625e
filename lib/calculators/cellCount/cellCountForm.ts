import type { FieldDefinition } from '@/lib/form/field';
import { createCountRange } from '@/lib/form/sharedFields';

export const DEFAULT_SQUARE_COUNT = 4;
export const MAX_SQUARE_COUNT = 9;
/** The number of 1 mm × 1 mm × 0.1 mm squares in 1 mL. */
export const NEUBAUER_SQUARE_FACTOR = 10_000;

export const SQUARE_COUNT_FIELD: FieldDefinition = {
  name: 'squareCount',
  label: 'Total squares',
  prompt: 'Enter the number of squares',
  units: [''],
  defaultText: String(DEFAULT_SQUARE_COUNT),
  range: createCountRange(MAX_SQUARE_COUNT),
};

export const CELL_COUNT_FIELDS: readonly FieldDefinition[] = [
  {
    name: 'dilutionFactor',
    label: 'Dilution factor',
    prompt: 'Enter the dilution factor',
    units: ['×'],
    defaultText: '2',
    range: { min: 1, max: 1e6, message: 'Enter 1 (undiluted) to 10⁶' },
  },
  {
    name: 'squareFactor',
    label: 'Square factor',
    prompt: 'Enter the square volume factor',
    units: [''],
    defaultText: String(NEUBAUER_SQUARE_FACTOR),
    range: { min: 1, max: 1e9, message: 'Enter 1 to 10⁹' },
  },
  SQUARE_COUNT_FIELD,
];
