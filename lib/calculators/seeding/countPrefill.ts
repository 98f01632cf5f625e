import type { FormInputs } from '@/lib/form/field';
import { convertToFraction } from '@/lib/quantity/convertToFraction';
import { formatNumber } from '@/lib/quantity/formatNumber';

import type { CellCount } from '../cellCount/cellCount';
import { SUSPENSION_FIELD } from './seedingForm';

/** More than are displayed, so that the volumes are not calculated from a rounded count. */
const PREFILL_DIGIT_COUNT = 6;

/** Returns the default inputs that Cell seeding takes from `count`. */
export function getCountInputs({ cellsPerMl, createdAt }: CellCount): FormInputs {
  const { text } = formatNumber(convertToFraction(cellsPerMl), PREFILL_DIGIT_COUNT);
  return { [SUSPENSION_FIELD.name]: text, countedCellsPerMl: text, countedAt: createdAt };
}

/** Returns the timestamp of the count that the cells/mL field holds, or undefined if it holds another value. */
export function getPrefillTimestamp(inputs: FormInputs): string | undefined {
  return inputs[SUSPENSION_FIELD.name] === inputs.countedCellsPerMl ? inputs.countedAt : undefined;
}
