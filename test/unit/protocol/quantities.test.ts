import fc from 'fast-check';

import { buildSpeechText } from '@/lib/protocol/buildSpeechText';
import { findQuantities } from '@/lib/protocol/findQuantities';
import { joinQuantities } from '@/lib/protocol/joinQuantities';
import { truncateText } from '@/lib/protocol/truncateText';

test.each([
  ['Block in 10 mL of 5% milk for 1 h.', ['10 mL', '5%', '1 h']],
  ['Add .5uL of Taq (5U/uL) and 2,5 μl of 10X buffer', ['.5uL', '5U/uL', '2,5 μl', '10X']],
  ['Spin at 12,000 × g, 500xg or 14 000 rpm', ['12,000 × g', '500xg', '14 000 rpm']],
  ['Store at -20 °C, −80°C or 4C for 2–3 days', ['-20 °C', '−80°C', '4C', '2–3 days']],
  ['Store at -80 degrees', ['-80 degrees']],
  ['Dilute 1:10,000 in 25:24:1 by 9:05', ['1:10,000', '25:24:1']],
  ['Seed 2 × 10⁵ cells/mL after a 5-minute wash', ['2 × 10⁵ cells/mL', '5-minute']],
  ['Wait 1/2 h, then 1h30min', ['1/2 h', '1h', '30min']],
  ['Wash - 5 min', ['5 min']],
  ['T4 ligase, DH5α, Tween-20, Triton X-100, 2xYT, HEK293 cells, 3 mice, tube 2', []],
])('finds the quantities in "%s"', (text, expectedQuantities) => {
  expect(findQuantities(text).map(({ start, end }) => text.slice(start, end))).toEqual(expectedQuantities);
});

test.each([
  ['5 µL, 5 μl, 5uL', '5 microlitres, 5 microlitres, 5 microlitres'],
  ['1 mL of 10 mM in a 10 mm well', '1 millilitre of 10 millimolar in a 10 millimetre well'],
  ['a 1.5-mL tube or a 15 mL tube', 'a 1.5 millilitre tube or a 15 millilitre tube'],
  ['2,5 µL or 0,125 µL of 1,000 µL', '2.5 microlitres or 0.125 microlitres of 1,000 microlitres'],
  ['37 °C, then -20°C', '37 degrees Celsius, then minus 20 degrees Celsius'],
  ['-20 to -80 °C', 'minus 20 to minus 80 degrees Celsius'],
  ['50 ng/µL at 100 µL/well', '50 nanograms per microlitre at 100 microlitres per well'],
  ['5-10 min or 1 h 30 s', '5 to 10 minutes or 1 hour 30 seconds'],
  ['1h30min', '1 hour 30 minutes'],
  ['Wash 3x5 min in 1× TBST', 'Wash 3 times 5 minutes in 1 X TBST'],
  ['Rinse 3× with PBS', 'Rinse 3 times with PBS'],
  ['Spin at 500 g. Weigh 500 g.', 'Spin at 500 times G. Weigh 500 grams.'],
  ['Spin down 200 g of soil', 'Spin down 200 grams of soil'],
  ['1:1000', '1 to 1000'],
  [
    '1e-3 M or 2 × 10⁵ cells',
    '1 times 10 to the power of minus 3 molar or 2 times 10 to the power of 5 cells',
  ],
  ['~.5% w/v at RT, in µL', 'about 0.5 percent weight per volume at room temperature, in microlitres'],
  ['Spin at 13k rpm, 4 degC', 'Spin at 13 thousand R P M, 4 degrees Celsius'],
  [`Boil for 5', then vortex 30"`, 'Boil for 5 minutes, then vortex 30 seconds'],
  ["Primers for 5' end labelling", 'Primers for 5 prime end labelling'],
  ['Rest 00:30:00, then 1:30 min', 'Rest 30 minutes, then 1 minute 30 seconds'],
  ["Use for 5' RACE", 'Use for 5 prime RACE'],
  ['Mix 50:25:25', 'Mix 50 to 25 to 25'],
  ['50 µg ml-1 or 10 mg·mL⁻¹', '50 micrograms per millilitre or 10 milligrams per millilitre'],
  ['500 µL-1 mL for 30 min - 1 hr', '500 microlitres to 1 millilitre for 30 minutes to 1 hour'],
  ['25 µF and 200 Ω', '25 microfarads and 200 ohms'],
  ['10 mU/mL in 2.5 vol', '10 milliunits per millilitre in 2.5 volumes'],
  ['10^8 PFU/mL', '10 to the power of 8 P F U per millilitre'],
  ['0.1 N NaOH in ddH2O', '0.1 normal NaOH in double-distilled water'],
  ['<5 min at >80%', 'less than 5 minutes at more than 80 percent'],
  ['Wash x3. Block 1 h, RT.', 'Wash 3 times. Block 1 hour at room temperature.'],
  ['Add Tween-20 to RT mix', 'Add Tween-20 to RT mix'],
])('speaks "%s"', (text, expectedText) => {
  expect(buildSpeechText(text)).toBe(expectedText);
});

test.each([
  ['Add 5 mL', 'Add 5\u00A0mL'],
  ['Dilute to 1:1000', 'Dilute to…'],
  ['Then add 500 mL', 'Then add…'],
  ['🧪'.repeat(20), `${'🧪'.repeat(13)}…`],
])('abbreviates "%s" without cutting a quantity', (text, expectedText) => {
  expect(joinQuantities(truncateText(text, 14))).toBe(expectedText);
});

test('joining quantities changes nothing but spaces', () => {
  const token = fc.constantFrom(
    '1',
    '000',
    '.',
    ',',
    ' ',
    '-',
    ':',
    '×',
    'x',
    'g',
    'mL',
    '/',
    '°C',
    'e',
    '⁵',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 40, size: 'max' }), (text) => {
      expect(joinQuantities(text).replaceAll('\u00A0', ' ')).toBe(text);
    }),
  );
});
