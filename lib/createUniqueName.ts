/** Returns `name`, or if that is taken, the first free one of `name (2)`, `name (3)` … */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  const takenNameSet = new Set(takenNames);
  let uniqueName = name;
  for (let ordinal = 2; takenNameSet.has(uniqueName); ordinal += 1) uniqueName = `${name} (${ordinal})`;
  return uniqueName;
}
