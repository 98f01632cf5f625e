import fc from 'fast-check';

import { parseProtocolText } from '@/lib/protocol/text/parseProtocolText';

const getSteps = (text) => parseProtocolText(text).passages.filter(({ isStep }) => isStep);
const getStepTexts = (text) => getSteps(text).map((step) => step.text);
const getExcludedTexts = (text) =>
  parseProtocolText(text).passages.flatMap((passage) => (passage.isStep ? [] : passage.text));

const STEP_TEXTS = ['Add 2 µL of DNA to the cells.', 'Hold at 42 °C for 45 s.', 'Shake at 37 °C for 1 h.'];
const formatSteps = (getPrefix, separator = '\n') =>
  STEP_TEXTS.map((text, index) => getPrefix(index + 1) + text).join(separator);
const NUMBERED_STEPS = formatSteps((number) => `${number}. `);
const PLAIN_TEXT = `Heat shock\n\n${NUMBERED_STEPS}`;

describe('layout', () => {
  test('reads the title, steps and timers', () => {
    expect(parseProtocolText(PLAIN_TEXT)).toEqual({
      title: 'Heat shock',
      passages: [
        { isStep: true, text: STEP_TEXTS[0], durationSec: null, timerLabel: null },
        { isStep: true, text: STEP_TEXTS[1], durationSec: 45, timerLabel: null },
        { isStep: true, text: STEP_TEXTS[2], durationSec: 3600, timerLabel: 'Shake' },
      ],
    });
  });

  test.each([
    '#) ',
    '(#) ',
    '#.',
    '#.\t',
    '# ',
    '#\t',
    '#| ',
    '0#. ',
    '1. ',
    '2.# ',
    'Step #: ',
    '**#.** ',
    '#.\n',
    'Step #\n',
    '- ',
    '* ',
    '•\t',
    '\uF0B7\t',
    '- [ ] ',
    '',
  ])('reads steps that begin with %j', (prefix) => {
    for (const separator of ['\n', '\n\n']) {
      const text = `Heat shock${separator}${formatSteps((number) => prefix.replace('#', number), separator)}`;
      expect(parseProtocolText(text)).toEqual(parseProtocolText(PLAIN_TEXT));
    }
  });

  test.each([
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['doubled spaces', (text) => text.replaceAll(' ', '  ')],
    ['zero-width spaces', (text) => text.replaceAll(' ', ' \u200B')],
    ['trailing white space', (text) => text.replace(/$/gm, ' \t')],
    ['uneven indentation', (text) => text.replace('2.', '    2.').replace('3.', ' 3.')],
  ])('gives the same result with %s', (_, transform) => {
    expect(parseProtocolText(transform(PLAIN_TEXT))).toEqual(parseProtocolText(PLAIN_TEXT));
  });

  test.each([
    '# Heat shock',
    'Heat shock\n==========',
    '======\nHeat shock\n======',
    'Title: Heat shock',
    '---\ntitle: "Heat shock"\n---',
    '**Heat shock**',
  ])('reads the title %j', (title) =>
    expect(parseProtocolText(`${title}\n${NUMBERED_STEPS}`)).toEqual(parseProtocolText(PLAIN_TEXT)),
  );

  test.each(['\n', '\n\n'])('takes no title from unpunctuated instructions separated by %j', (separator) => {
    const lines = ['Thaw the cells', 'Add the DNA', 'Spin 1 min'];
    expect(getStepTexts(lines.join(separator))).toEqual(lines);
    expect(getStepTexts(lines.join(separator).toLowerCase())).toHaveLength(3);
  });

  test('returns nothing for white space', () => {
    expect(parseProtocolText(' \n\t')).toEqual({ title: '', passages: [] });
  });
});

describe('wrapped lines', () => {
  test.each([
    'Move the upper phase into a clean\n1.5 mL tube.',
    'Move the upper phase into a clean\n1.5 Eppendorf tube.',
    'Resuspend the pellet using cold\n1.1 M sorbitol.',
    'Leave the column standing another\n10 min.',
    'Adjust the buffer to pH\n2. Keep it cold.',
    'Dilute the antibody in PBS with Tween\n20. Keep it cold.',
    'Spread the culture of competent\nE. coli on the plate.',
    'Leave the column standing for 1\nh. Keep it cold.',
    'Keep the aliquots at\n- 20 °C.',
    'Combine 3 mL saline\n+ 1 mL fixative.',
    'Rinse the beads in Buffer\nII. Keep them cold.',
    'Stain the gel for 30 min\n- 1 h.',
    'Wash the column with\nBuffer PE.',
    'Wash the column with\n\n700 µL of ethanol.',
  ])('joins %j', (text) => {
    expect(getStepTexts(`1. ${text}\n2. Close the lid.`)).toEqual([
      text.replace(/\n+/, ' '),
      'Close the lid.',
    ]);
  });

  test.each([
    ['Discard the super-\nnatant.', 'Discard the supernatant.'],
    ['Discard the super\u00AD\nnatant.', 'Discard the supernatant.'],
    ['Add nuclease-\nfree water.', 'Add nuclease-free water.'],
    ['Spin at 500\n\uF0B4 g.', 'Spin at 500 × g.'],
    ['Label another\n2 Falcon tubes.', 'Label another 2 Falcon tubes.'],
    ['\u001B[32mAsk a 👩‍🔬.\u001B[0m', 'Ask a 👩‍🔬.'],
    ['Dry for 5-\n10 min.', 'Dry for 5-10 min.'],
    ['Add bu\uFB00er and \uFB01lter.', 'Add buffer and filter.'],
    ['Add 5 \uF06DL at 37 \uF0B0C.', 'Add 5 µL at 37 °C.'],
    ['Seed 10⁶ cells per cm² in ½ volume of H₂O.', 'Seed 10⁶ cells per cm² in ½ volume of H₂O.'],
  ])('reads %j as %j', (text, expectedText) => {
    expect(getStepTexts(`1. ${text}`)).toEqual([expectedText]);
  });

  test('gives the same steps at every wrap width', () => {
    const texts = [
      'Collect 2 × 10⁶ cells in a 1.5 mL tube and spin at 300 × g for 10 min. Discard the medium.',
      'Resuspend in 0.5 mL of Buffer A, adjust to pH 8. Then add 1.2 M sorbitol as in step 1. Mix well.',
      'Grow E. coli or S. cerevisiae in 5 mL LB at 30 - 37 °C for 2 h. Keep 1 Falcon tube as a blank.',
    ];
    for (let width = 20; width <= 100; width += 1) {
      const wrapLine = (line) => line.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n');
      expect(getStepTexts(texts.map((text, index) => wrapLine(`${index + 1}. ${text}`)).join(''))).toEqual(
        texts,
      );
    }
  });

  test('ends a wrapped paragraph at its short last line', () => {
    const lines = [
      'Sections were rinsed in cold saline and then fixed in',
      'formalin for 20 min on a rocker in the fume cupboard.',
      'The fixative was discarded.',
      'Slides were dried for 1 h.',
    ];
    expect(getStepTexts(lines.join('\n'))).toEqual([lines.slice(0, 3).join(' '), lines[3]]);
  });
});

describe('structure', () => {
  test('leaves out the introduction, supplies and references, in position', () => {
    const text = `Heat shock\nA quick way into cells.\nMaterials\n1. Competent cells\n2. SOC\nProcedure\n${NUMBERED_STEPS}\nReferences\n1. The kit manual.`;
    expect(parseProtocolText(text).passages.map((passage) => [passage.isStep, passage.text])).toEqual([
      [false, 'A quick way into cells.\nMaterials\n1. Competent cells\n2. SOC\nProcedure'],
      ...STEP_TEXTS.map((stepText) => [true, stepText]),
      [false, 'References\n1. The kit manual.'],
    ]);
  });

  test.each(['Materials', 'Notes'])('finds steps that follow %s without a heading', (heading) => {
    const text = `Heat shock\n\n${heading}\n- Ice\n- Fresh SOC\n\n${NUMBERED_STEPS}`;
    expect(getStepTexts(text)).toEqual(STEP_TEXTS);
    expect(getExcludedTexts(text)).toEqual([`${heading}\n• Ice\n• Fresh SOC`]);
  });

  test('keeps sub-items, notes and tables with their step', () => {
    const text =
      '1.\tCombine:\na.\t5 µL buffer\nb.\t1 µL enzyme\n2.\tMix.\n\n   .. note::\n      Do not vortex.\n\n3. Add:\n\n| Water | 9 µL |\n|---|---|\n| Dye | 1 µL |\n4. Load:\nLane 1\tLadder\nLane 2\tSample';
    expect(getStepTexts(text)).toEqual([
      'Combine:\na. 5 µL buffer\nb. 1 µL enzyme',
      'Mix.\nNote: Do not vortex.',
      'Add:\nWater · 9 µL\nDye · 1 µL',
      'Load:\nLane 1 · Ladder\nLane 2 · Sample',
    ]);
  });

  test('keeps the columns of a table row that has an empty cell', () => {
    expect(getStepTexts('| Reagent | Test | Control |\n| Water | | 2 µL |')).toEqual([
      'Reagent · Test · Control\nWater · – · 2 µL',
    ]);
  });

  test.each([
    '## Lysis (2 h)\n1. Add buffer.\n2. Spin 1 min.',
    'Lysis (2 h)\n1. Add buffer.\n2. Spin 1 min.',
    '1. Lysis (2 h)\n1.1 Add buffer.\n1.2 Spin 1 min.',
    '1. Lysis (2 h)\n   a. Add buffer.\n   b. Spin 1 min.',
    'A. Lysis (2 h)\n1. Add buffer.\n2. Spin 1 min.',
  ])('puts the heading of %j on its first step, without a timer', (text) => {
    expect(getSteps(`# Extraction\n${text}`)).toMatchObject([
      { text: 'Lysis (2 h)\nAdd buffer.', durationSec: null },
      { text: 'Spin 1 min.', durationSec: 60 },
    ]);
  });

  test('reads a numbered list that has lost its line breaks', () => {
    expect(getStepTexts(NUMBERED_STEPS.replaceAll('\n', ' '))).toEqual(STEP_TEXTS);
  });

  test('keeps the name of a step on its own line', () => {
    expect(getStepTexts('Step 1: Lysis\nAdd buffer.')).toEqual(['Lysis\nAdd buffer.']);
  });

  test('leaves out a page footer', () => {
    const text = NUMBERED_STEPS.replace('\n', '\nPage 1 of 2\n');
    expect(getStepTexts(text)).toEqual(STEP_TEXTS);
    expect(getExcludedTexts(text)).toEqual(['Page 1 of 2']);
  });

  test('makes a step of a warning that precedes the list', () => {
    expect(getStepTexts(`Heat shock\n\nCaution: wear gloves.\n\n${NUMBERED_STEPS}`)).toEqual([
      'Caution: wear gloves.',
      ...STEP_TEXTS,
    ]);
  });

  test.each([
    [
      'Add **5 µL** of *fresh* `mix` from [the stock](https://example.org/a_(b)).',
      'Add 5 µL of fresh mix from the stock.',
    ],
    ['Use `the kit <https://example.org>`_ and :doc:`buffer </a>`.', 'Use the kit and buffer.'],
    ['Seed 10<sup>6</sup> cells at 37&deg;C in CO<sub>2</sub>.', 'Seed 10⁶ cells at 37°C in CO₂.'],
    ['Dilute to 10\\ :sup:`-3` or 10<sup>n</sup>.', 'Dilute to 10⁻³ or 10^(n).'],
  ])('removes the markup of %j', (text, expectedText) => {
    expect(getStepTexts(`1. ${text}`)).toEqual([expectedText]);
  });

  test.each([
    'Seed 2*10^5 or 3*10^5 cells.',
    'Seed 10**5 or 10**6 cells.',
    'Use oligo_fwd_1 if OD <0.4 or >0.6.',
    'Add [salt](2 mM).',
    'Join the 5` end to the 3` end.',
    'Type <img src=x onerror=alert(1)> here.',
  ])('keeps %j verbatim', (text) => expect(getStepTexts(`1. ${text}`)).toEqual([text]));

  test('splits a step over 1,000 characters at a sentence', () => {
    const sentence = 'Rinse the slide in a fresh jar of buffer, e.g. PBS.';
    const repeatSentence = (count) => Array(count).fill(sentence).join(' ');
    expect(getStepTexts(`1. ${repeatSentence(25)}`)).toEqual([repeatSentence(19), repeatSentence(6)]);
  });
});

describe('properties', () => {
  const lineArbitrary = fc.record({
    indent: fc.constantFrom('', '', '  ', '    ', '\t'),
    prefix: fc.constantFrom(
      '',
      '',
      '1. ',
      '2. ',
      '3) ',
      '1.1 ',
      'a. ',
      'B. ',
      '- ',
      '\uF0B7\t',
      '# ',
      '### ',
      '> ',
      '| ',
      'Note: ',
      '.. tip:: ',
      '.. image:: ',
      'Title: ',
      'Step 2: ',
    ),
    opening: fc.constantFrom('', 'Add ', 'The ', 'and ', '10 min. ', '1.5 mL '),
    wordCount: fc.constantFrom(0, 1, 2, 5, 12, 200),
    emphasis: fc.constantFrom('', '', '**', '_', '`'),
    ending: fc.constantFrom('', '.', ':', ',', '-', ' for', ' |', '\tx'),
    separator: fc.constantFrom(
      '\n',
      '\n',
      '\r\n',
      '\n\n',
      '\n---\n',
      '\n=== ===\n',
      '\nMaterials\n',
      '\n\nNotes\n',
      '\nProcedure\n',
    ),
  });

  test('no text is dropped unseen, and no step is empty or over the limit', () => {
    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 25, size: 'max' }), (lines) => {
        const words = [];
        const createWord = () => words[words.push(`w${words.length}q`) - 1];
        const text = lines
          .map(({ indent, prefix, opening, wordCount, emphasis, ending, separator }) =>
            [
              indent,
              prefix,
              opening,
              emphasis,
              Array.from({ length: wordCount }, createWord).join(' '),
              emphasis,
              ending,
              separator,
            ].join(''),
          )
          .join('');

        const { title, passages } = parseProtocolText(text);
        const displayedWords = new Set(
          [title, ...passages.map((passage) => passage.text)].join(' ').match(/w\d+q/g),
        );
        expect(words.filter((word) => !displayedWords.has(word))).toEqual([]);
        expect(
          passages.filter((passage) => passage.text === '' || (passage.isStep && passage.text.length > 1000)),
        ).toEqual([]);
      }),
    );
  });
});
