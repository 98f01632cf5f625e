import type { FormInputs, InputPatch } from '@/lib/form/field';

export const MAX_COMPONENT_COUNT = 30;

/** Matches a key that belongs to a component, such as `stockConcentration-2.unit`. */
const ROW_KEY_PATTERN = /^(\w+)-(\d+)(.*)$/;

/** Returns the number of component rows, which is at least 1. */
export function getComponentCount(inputs: FormInputs): number {
  return Math.max(1, Math.min(Number.parseInt(inputs.componentCount ?? '', 10) || 1, MAX_COMPONENT_COUNT));
}

/** Returns the inputs of each component, under keys without the row index. */
export function readComponentRows(inputs: FormInputs): FormInputs[] {
  const rows = Array.from({ length: getComponentCount(inputs) }, (): Record<string, string> => ({}));
  for (const [key, value] of Object.entries(inputs)) {
    const [, name, index, suffix] = ROW_KEY_PATTERN.exec(key) ?? [];
    const row = rows[Number(index)];
    if (row) row[`${name}${suffix}`] = value;
  }
  return rows;
}

/** Returns the patch that replaces every component by `rows`, which have the form that `readComponentRows` returns. */
export function createRowsPatch(inputs: FormInputs, rows: readonly FormInputs[]): InputPatch {
  return Object.fromEntries([
    ...Object.keys(inputs)
      .filter((key) => ROW_KEY_PATTERN.test(key))
      .map((key) => [key, undefined]),
    ...rows.flatMap((row, index) =>
      Object.entries(row).map(([key, value]) => [key.replace(/^\w+/, `$&-${index}`), value]),
    ),
    ['componentCount', String(rows.length)],
  ]);
}

/** Returns the patch that replaces `deleteCount` components from `index` on by `insertedRows`. */
export function createSplicePatch(
  inputs: FormInputs,
  index: number,
  deleteCount: number,
  insertedRows: readonly FormInputs[] = [],
): InputPatch {
  const rows = readComponentRows(inputs);
  rows.splice(index, deleteCount, ...insertedRows);
  return createRowsPatch(inputs, rows);
}

export interface ComponentRemoval {
  patch: InputPatch;
  /** Returns the patch that restores the component and keeps later edits, or null if the mix has become full. */
  createUndoPatch(laterInputs: FormInputs): InputPatch | null;
}

export function planComponentRemoval(inputs: FormInputs, index: number): ComponentRemoval {
  const rows = readComponentRows(inputs);
  return {
    patch: createSplicePatch(inputs, index, 1),
    createUndoPatch(laterInputs) {
      const laterRows = readComponentRows(laterInputs);
      if (laterRows.length === MAX_COMPONENT_COUNT) return null;
      // Removing the only row leaves an empty one, which the restored row replaces.
      const hasPlaceholderRow = rows.length === 1 && Object.keys(laterRows[0] ?? {}).length === 0;
      return createSplicePatch(laterInputs, index, hasPlaceholderRow ? 1 : 0, rows.slice(index, index + 1));
    },
  };
}
