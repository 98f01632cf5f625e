export interface UnitName {
  singular: string;
  plural: string;
}

type UnitEntry = [symbol: string, name: UnitName];

const PREFIX_NAMES: Record<string, string> = {
  k: 'kilo',
  c: 'centi',
  m: 'milli',
  '\u00B5': 'micro',
  '\u03BC': 'micro',
  u: 'micro',
  n: 'nano',
  p: 'pico',
  f: 'femto',
};

/** Milli to femto, with the micro sign, the Greek mu and `u` for micro. */
const SMALL_PREFIXES = 'm\u00B5\u03BCunpf';

/** `symbols` is separated by `|`. */
function defineUnit(symbols: string, singular: string, plural = `${singular}s`): UnitEntry[] {
  return symbols.split('|').map((symbol) => [symbol, { singular, plural }]);
}

/** Returns `entries` bare and with each character of `prefixes`. */
function addPrefixes(prefixes: string, entries: UnitEntry[]): UnitEntry[] {
  return ['', ...prefixes].flatMap((prefix) => {
    const prefixName = PREFIX_NAMES[prefix] ?? '';
    return entries.flatMap(([symbol, { singular, plural }]) =>
      defineUnit(prefix + symbol, prefixName + singular, prefixName + plural),
    );
  });
}

/** The spoken name of each unit symbol that protocols use. Case matters: `mM` is not `mm`. */
export const UNIT_NAMES: ReadonlyMap<string, UnitName> = new Map([
  ...addPrefixes(SMALL_PREFIXES, defineUnit('L|l', 'litre')),
  ...addPrefixes(`k${SMALL_PREFIXES}`, defineUnit('g', 'gram')),
  ...addPrefixes(SMALL_PREFIXES, defineUnit('M', 'molar', 'molar')),
  ...addPrefixes(SMALL_PREFIXES, defineUnit('mol', 'mole')),
  // A bare `m` may mean minutes, and `pm` is a time of day.
  ...addPrefixes('cm\u00B5\u03BCun', defineUnit('m', 'metre')).slice(1),
  ...addPrefixes('km', defineUnit('V', 'volt')),
  ...addPrefixes('k', defineUnit('Da', 'dalton')),
  ...addPrefixes('k', defineUnit('Hz', 'hertz', 'hertz')),
  ...addPrefixes('k', defineUnit('\u03A9|\u2126', 'ohm')),
  ...addPrefixes('m', defineUnit('U', 'unit')),
  ...defineUnit('kD', 'kilodalton'),
  ...defineUnit('\u00B5F|\u03BCF|uF', 'microfarad'),
  ...defineUnit('mJ', 'millijoule'),
  ...defineUnit('UL', 'microlitre'),
  ...defineUnit('ML|mls|mLs', 'millilitre'),
  ...defineUnit('cm²|cm2', 'square centimetre'),
  ...defineUnit('mA', 'milliamp'),
  ...defineUnit('IU', 'international unit'),
  ...defineUnit('bp', 'base pair'),
  ...defineUnit('kb|kbp', 'kilobase'),
  ...defineUnit('nt', 'nucleotide'),
  ...defineUnit('vol', 'volume'),
  ...defineUnit('cfu|CFU', 'C F U', 'C F U'),
  ...defineUnit('pfu|PFU', 'P F U', 'P F U'),
  ...defineUnit('°C|°c|° C|ºC|º C|˚C|℃|oC|degC|deg C|degrees C|C', 'degree Celsius', 'degrees Celsius'),
  ...defineUnit('°F', 'degree Fahrenheit', 'degrees Fahrenheit'),
  ...defineUnit('°', 'degree'),
  ...defineUnit('ms', 'millisecond'),
  ...defineUnit('s|sec|secs|Sec|SEC', 'second'),
  ...defineUnit('min|mins|Min|MIN', 'minute'),
  ...defineUnit('h|hr|hrs', 'hour'),
  ...defineUnit('d', 'day'),
  ...defineUnit('rpm|RPM', 'R P M', 'R P M'),
  ...defineUnit('krpm|k rpm|K rpm|K RPM', 'thousand R P M', 'thousand R P M'),
  ...defineUnit('rcf|RCF', 'R C F', 'R C F'),
  ...defineUnit('×g|× g|xg|x g|X g', 'times G', 'times G'),
  ...defineUnit('%', 'percent', 'percent'),
  ...defineUnit('cells', 'cell'),
  ...defineUnit('cycles', 'cycle'),
  ...defineUnit('times', 'time'),
]);
