import { createHash } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';

import { base32nopad } from '@scure/base';
import fc from 'fast-check';

import { encodeProtocolParts } from '@/lib/protocol/encodeProtocolParts';
import { serializeProtocol } from '@/lib/protocol/serializeProtocol';

import { createPayloadJson, decodeCodes, encodeWithZlib } from './payloads';

const REFERENCE_PARTS = [
  'MNS1:DDF9F61C:1/2:MXHMCCWCGAGANYCXBE4W7YVWN3J52RAPCPCIWR7R2C2RTCWVJKNYSID3E4X35ACPMZCRBRLL736F64SFN452O2FOWHBFED6VXAKRJZ2NEJR2DMRCD3FTZDMHGRVLHJWQVFGEVDHQJTHO73ARVMSE',
  'MNS1:DDF9F61C:2/2:FXVRUFIK2SJS7CWVL65Q4CMU4HVL6UKZSLQ42KE5NEGC4O7ABW6CNQ4QDNWALMBELRXYIFUORTSJB3TIUFCWY7HJRF34EC3ZADMZ66SI6PS4NWGYM4CPATZTNBOWHIIDT7CDEL7WLPV75Q372EY',
];

const createProtocol = (texts) => ({
  sourceId: 'source',
  version: 1,
  title: 'Title',
  steps: texts.map((text, index) => ({ index, text, durationSec: null, timerLabel: null })),
});

const createIncompressibleTexts = (count, length) =>
  Array.from({ length: count }, (_, index) =>
    createHash('shake256', { outputLength: length / 2 })
      .update(String(index))
      .digest('hex'),
  );

describe('examples', () => {
  test('decodes the reference parts in reverse order, with a repeat', () => {
    const results = decodeCodes([REFERENCE_PARTS[1], REFERENCE_PARTS[1], `${REFERENCE_PARTS[0]}\n`]);
    expect(results[1]).toEqual({ ok: true, protocol: null, partCount: 2, missingPartNumbers: [1] });
    expect(results[2].protocol).toMatchObject({
      title: 'Heat shock',
      steps: [{ text: 'Add 2 µL of DNA to the cells.' }, { durationSec: 45, timerLabel: 'Heat shock' }],
    });
  });

  test('decodes plain JSON', () => {
    expect(decodeCodes([createPayloadJson()])[0].protocol).toEqual(createProtocol(['Mix.']));
  });

  test.each([
    ['MNS2:anything', 'newerFormat'],
    ['MNS10', 'newerFormat'],
    ['MNS1:DDF9F61C:1/201:AA', 'tooManyParts'],
    ['MNS1:DDF9F61C:1/99999999999999999999:AA', 'tooManyParts'],
    ['MNS1:DDF9F61C:0/2:AA', 'damagedCode'],
    ['MNS1:DDF9F61C:3/2:AA', 'damagedCode'],
    ['MNS1:DDF9F61C:1/1:', 'damagedCode'],
    ['MNS1:DDF9', 'damagedCode'],
    ['WIFI:S:Lab;;', 'notProtocol'],
  ])('rejects %s as %s', (text, code) => {
    expect(decodeCodes([text])).toEqual([{ ok: false, error: { code } }]);
  });

  test('rejects a payload that is not UTF-8', () => {
    const parts = encodeWithZlib(Buffer.from(createPayloadJson({ title: '5 µL' }), 'latin1'));
    expect(decodeCodes(parts)[0].error).toEqual({ code: 'damagedCode' });
  });

  test.each([
    [2 ** 20, undefined],
    [2 ** 20 + 1, { code: 'tooLarge' }],
    [50_000_000, { code: 'tooLarge' }],
  ])('applies the size limit to %d inflated bytes', (byteCount, expectedError) => {
    expect(decodeCodes(encodeWithZlib(createPayloadJson().padEnd(byteCount), 200)).at(-1).error).toEqual(
      expectedError,
    );
  });

  test('round-trips 500 steps in over 100 parts', () => {
    const protocol = createProtocol(createIncompressibleTexts(500, 200));
    const { parts } = encodeProtocolParts(protocol);
    expect(parts.length).toBeGreaterThan(100);
    expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(600);
    expect(decodeCodes(parts).at(-1).protocol).toEqual(protocol);
  });

  test.each([
    [{ code: 'tooManyParts' }, createIncompressibleTexts(500, 1000)],
    [{ code: 'tooLarge' }, Array(500).fill('試'.repeat(1000))],
    [{ code: 'stepTextTooLong', stepIndex: 0 }, ['x'.repeat(1001)]],
  ])('the encoder reports %j', (error, texts) => {
    expect(encodeProtocolParts(createProtocol(texts))).toEqual({ ok: false, error });
  });
});

describe('fuzzing', () => {
  const createText = (maxLength) =>
    fc.string({ unit: 'binary', minLength: 1, maxLength, size: 'max' }).filter((text) => text.trim() !== '');
  const step = fc.record({
    text: createText(120),
    durationSec: fc.option(fc.integer({ min: 1, max: 2_592_000 })),
    timerLabel: fc.option(createText(20)),
  });
  const protocol = fc.record({
    sourceId: fc.uuid(),
    version: fc.nat(),
    title: createText(40),
    steps: fc
      .array(step, { minLength: 1, maxLength: 6 })
      .map((steps) => steps.map((item, index) => ({ ...item, index }))),
  });
  const mutation = fc.record({
    kind: fc.constantFrom('truncate', 'replace', 'insert', 'delete', 'oversize'),
    partIndex: fc.nat(),
    // Half of the mutations are in the header.
    offset: fc.oneof(fc.nat(20), fc.nat()),
    character: fc.constantFrom(...'AF7Z0129:/a {µ'),
  });

  function mutateText(text, { kind, offset, character }) {
    const head = text.slice(0, offset % (text.length + 1));
    const tail = text.slice(head.length);
    return {
      truncate: head,
      replace: head + character + tail.slice(1),
      insert: head + character + tail,
      delete: head + tail.slice(1),
      oversize: head + character.repeat(5000) + tail,
    }[kind];
  }

  const shuffleTexts = (generate, texts) => generate(fc.shuffledSubarray, texts, { minLength: texts.length });

  test('parts fit the alphanumeric mode, and zlib inflates them', () => {
    fc.assert(
      fc.property(protocol, (content) => {
        const { parts } = encodeProtocolParts(content);
        for (const part of parts) expect(part).toMatch(/^[0-9A-Z:/]{1,600}$/);
        const data = parts.map((part) => part.split(':')[3]).join('');
        expect(inflateRawSync(base32nopad.decode(data)).toString()).toBe(serializeProtocol(content));
      }),
      { numRuns: 100 },
    );
  });

  test('mixed and reordered parts of two protocols, cut anywhere, give both exactly', () => {
    fc.assert(
      fc.property(
        protocol,
        protocol,
        fc.integer({ min: 1, max: 40 }),
        fc.gen(),
        (first, second, partCount, generate) => {
          const parts = [
            ...encodeProtocolParts(first).parts,
            ...encodeWithZlib(serializeProtocol(second), partCount),
          ];
          const protocols = decodeCodes(shuffleTexts(generate, parts)).flatMap(
            (result) => result.protocol ?? [],
          );
          expect(new Set(protocols)).toEqual(new Set([first, second]));
        },
      ),
      { numRuns: 200 },
    );
  });

  test('damaged parts give the exact protocol or a typed error, and intact parts then succeed', () => {
    fc.assert(
      fc.property(
        protocol,
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        fc.gen(),
        (content, mutations, generate) => {
          const { parts } = encodeProtocolParts(content);
          const damagedParts = [...parts];
          for (const change of mutations) {
            const index = change.partIndex % parts.length;
            damagedParts[index] = mutateText(damagedParts[index], change);
          }
          const results = decodeCodes([...shuffleTexts(generate, damagedParts), ...parts, ...parts]);
          for (const result of results) {
            if (!result.ok)
              expect(result.error.code).toMatch(
                /^(damagedCode|notProtocol|malformedJson|newerFormat|tooManyParts|tooLarge)$/,
              );
            else if (result.protocol) expect(result.protocol).toEqual(content);
          }
          expect(results.some((result) => result.protocol)).toBe(true);
        },
      ),
      { numRuns: 1000 },
    );
  });
});
