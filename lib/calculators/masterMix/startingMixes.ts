import type { FormInputs, InputPatch } from '@/lib/form/field';
import type { Unit } from '@/lib/quantity/units';

import { createRowsPatch, readComponentRows } from './componentRows';

export interface StartingMix {
  label: string;
  volumes: FormInputs;
  rows: readonly FormInputs[];
}

function createEntry(name: string, text: string, unit: Unit): FormInputs {
  return { [name]: text, [`${name}.unit`]: unit };
}

function createRow(componentName: string, stockText: string, finalText: string, unit: Unit): FormInputs {
  return {
    componentName,
    ...createEntry('stockConcentration', stockText, unit),
    ...createEntry('finalConcentration', finalText, unit),
  };
}

export const STARTING_MIXES: readonly StartingMix[] = [
  {
    label: 'Standard PCR',
    volumes: { ...createEntry('reactionVolume', '25', 'µL'), ...createEntry('templateVolume', '1', 'µL') },
    rows: [
      createRow('Buffer', '10', '1', '×'),
      createRow('dNTPs', '10', '0.2', 'mM'),
      createRow('Forward primer', '10', '0.5', 'µM'),
      createRow('Reverse primer', '10', '0.5', 'µM'),
      createRow('Taq', '5', '0.025', 'U/µL'),
    ],
  },
  {
    label: '2× qPCR',
    volumes: { ...createEntry('reactionVolume', '20', 'µL'), ...createEntry('templateVolume', '2', 'µL') },
    rows: [
      createRow('qPCR mix', '2', '1', '×'),
      createRow('Forward primer', '10', '0.4', 'µM'),
      createRow('Reverse primer', '10', '0.4', 'µM'),
    ],
  },
];

/** Returns the patch that sets the components and volumes of `mix`. It keeps the reaction count and the extra. */
export function createStartingMixPatch(inputs: FormInputs, mix: StartingMix): InputPatch {
  return { ...createRowsPatch(inputs, mix.rows), ...mix.volumes };
}

/** Returns whether the components hold any input that is not part of one starting mix. */
export function hasOwnComponents(inputs: FormInputs): boolean {
  const rows = readComponentRows(inputs);
  return !STARTING_MIXES.some((mix) =>
    rows.every((row, index) => Object.entries(row).every(([key, value]) => mix.rows[index]?.[key] === value)),
  );
}
