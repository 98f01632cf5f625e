import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import { runExportSchema } from '@/lib/run/runExport';

import { decodeCodes } from './payloads';

test('the examples in docs/formats.md are valid and describe one protocol', () => {
  const markdown = readFileSync(require.resolve('@/docs/formats.md'), 'utf8');
  const [payload, parts, runExport] = Array.from(markdown.matchAll(/```\w+([^`]+)```/g), ([, code]) =>
    code.trim(),
  );
  const { protocol } = v.parse(runExportSchema, JSON.parse(runExport));
  expect(decodeCodes([payload]).at(-1).protocol).toEqual(protocol);
  expect(decodeCodes(parts.split('\n')).at(-1).protocol).toEqual(protocol);
});
