import fc from 'fast-check';

import { parseProtocolJson } from '@/lib/protocol/parseProtocolJson';
import { describeProtocolError } from '@/lib/protocol/protocolError';

import { createPayloadJson } from './payloads';

test('indexes the steps, fills absent fields and drops unknown keys', () => {
  const steps = [
    { text: 'Mix.', index: 7, hazard: true },
    { text: 'Wait.', durationSec: 30, timerLabel: ' ' },
  ];
  expect(parseProtocolJson(`\uFEFF${createPayloadJson({ id: 'foreign', steps })}\r\n`).protocol).toEqual({
    sourceId: 'source',
    version: 1,
    title: 'Title',
    steps: [
      { index: 0, text: 'Mix.', durationSec: null, timerLabel: null },
      { index: 1, text: 'Wait.', durationSec: 30, timerLabel: null },
    ],
  });
});

test('accepts every value at its limit, counting code points', () => {
  const name = '🧪'.repeat(200);
  const steps = [
    { text: '🧪'.repeat(1000), durationSec: 2_592_000, timerLabel: name },
    ...Array(499).fill({ text: 'x', durationSec: 1 }),
  ];
  expect(
    parseProtocolJson(createPayloadJson({ title: name, sourceId: name, steps })).protocol.steps,
  ).toHaveLength(500);
});

test.each([
  ['notProtocol', ['', 'Box 14', 'null', '12', '[]', '{"name":"Box 14"}']],
  ['malformedJson', [createPayloadJson().slice(0, -2)]],
  ['tooLarge', [createPayloadJson({ padding: 'µ'.repeat(600_000) })]],
])('reports %s', (code, texts) => {
  for (const text of texts) expect(parseProtocolJson(text).error).toEqual({ code });
});

test.each([
  ['missingTitle', 'title', [undefined, null, '', ' \n', 5]],
  ['titleTooLong', 'title', ['x'.repeat(201)]],
  ['invalidSourceId', 'sourceId', [undefined, '', 5, 'x'.repeat(201)]],
  ['invalidVersion', 'version', [undefined, null, '1', 1.5, -1]],
  ['missingSteps', 'steps', [undefined, null, [], 'Mix.', {}]],
  ['tooManySteps', 'steps', [Array(501).fill(null)]],
])('reports %s for %s', (code, key, values) => {
  for (const value of values)
    expect(parseProtocolJson(createPayloadJson({ [key]: value })).error).toEqual({ code });
});

test.each([
  ['missingStepText', [null, 'Mix.', [], {}, { text: ' ' }, { text: 5 }]],
  ['stepTextTooLong', [{ text: 'x'.repeat(1001) }]],
  ['invalidDuration', [0, -1, 1.5, '60', 2_592_001].map((durationSec) => ({ text: 'x', durationSec }))],
  ['invalidTimerLabel', [5, 'x'.repeat(201)].map((timerLabel) => ({ text: 'x', timerLabel }))],
])('reports %s with the number of the step', (code, steps) => {
  for (const step of steps) {
    const { error } = parseProtocolJson(createPayloadJson({ steps: [{ text: 'Mix.' }, step] }));
    expect(error).toEqual({ code, stepIndex: 1 });
    expect(describeProtocolError(error)).toMatch(/^Step 2 (has|is|needs) /);
  }
});

test('a deeply nested value gives a typed error', () => {
  const nestedArray = '['.repeat(50_000) + ']'.repeat(50_000);
  expect(parseProtocolJson(createPayloadJson().replace('"Title"', nestedArray)).error).toEqual({
    code: 'missingTitle',
  });
});

test('any JSON value in any field gives a protocol or an error with a message', () => {
  const key = fc.constantFrom(
    'title',
    'sourceId',
    'version',
    'steps',
    'text',
    'durationSec',
    'timerLabel',
    'constructor',
    '__proto__',
    'toString',
  );
  fc.assert(
    fc.property(key, fc.jsonValue(), (name, value) => {
      const result = parseProtocolJson(
        createPayloadJson({ steps: [{ text: 'Mix.', [name]: value }], [name]: value }),
      );
      expect(result.ok ? 'Valid' : describeProtocolError(result.error)).toMatch(/^[A-Z](?!.*undefined)/);
    }),
    { numRuns: 1000 },
  );
});
