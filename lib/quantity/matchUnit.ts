import type { Unit } from './units';

/** Other spellings of a unit, applied in order to lower-case text without spaces. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/μ|micro|mc(?=[gl])/g, 'u'],
  [/milli/g, 'm'],
  [/nano/g, 'n'],
  [/pico/g, 'p'],
  [/lit(?:re|er)s?/, 'l'],
  [/grams?/, 'g'],
  [/units?/, 'u'],
  [/per(?!cent)/, '/'],
  [/cm\^2/, 'cm2'],
  [/^cells$/, 'cells/well'],
  [/[·.]?(ml|ul|mol|l)\^?[-−]1$/, '/$1'],
  [/molar|mol\/l/, 'm'],
  [/^(?:×|-?fold)$/, 'x'],
  [/^(?:da|daltons?)$/, 'g/mol'],
  [/^(?:kd|kg\/mol)$/, 'kda'],
];

function normalizeSpelling(text: string): string {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s()]|\.$/g, '');
  return SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    compactText,
  );
}

/** Returns the member of `units` that `text` spells, or null. A bare `%` means % w/v unless `selectedUnit` is % v/v. */
export function matchUnit(text: string, units: readonly Unit[], selectedUnit: Unit): Unit | null {
  // A lone "m" is more likely an unfinished "mM" than "M", which differs by a factor of 1000.
  if (text === 'm') return null;
  const spelling = normalizeSpelling(text);
  if (spelling === '%' && units.includes('% w/v')) return selectedUnit === '% v/v' ? '% v/v' : '% w/v';
  return units.find((unit) => unit !== '' && normalizeSpelling(unit) === spelling) ?? null;
}
