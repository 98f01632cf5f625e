import { File } from 'node:buffer';

import { readDocument } from '@/desktop/files/readDocument';

import { RUN_EXPORT } from '../../fakes/runExport';

const readContent = (fileName, content) => readDocument(new File([content], fileName));
const serializeRun = (fields) => JSON.stringify({ ...RUN_EXPORT, run: { ...RUN_EXPORT.run, ...fields } });

test.each([
  ['a.TXT', '\uFEFFAdd 5 µL.', { kind: 'text', text: 'Add 5 µL.' }],
  ['a.json', JSON.stringify(RUN_EXPORT.protocol), { kind: 'protocol', protocol: RUN_EXPORT.protocol }],
  ['a.json', `\uFEFF${serializeRun()}\r\n`, { kind: 'run', runExport: RUN_EXPORT }],
  ['a.json.txt', serializeRun(), { kind: 'run', runExport: RUN_EXPORT }],
])('reads %s (case %#)', async (fileName, content, expectedResult) => {
  expect(await readContent(fileName, content)).toEqual(expectedResult);
});

test.each([
  ['a.docx', /copy its text and paste it/, 'PK'],
  ['a.txt', /not UTF-8.*paste/, Buffer.from('Add 5 µL.', 'latin1')],
  ['a.txt', /not UTF-8.*paste/, Buffer.from('\uFEFFAdd 5 µL.', 'utf16le')],
  ['a.txt', /larger than 1 MB/, Buffer.alloc(1024 * 1024 + 1)],
  ['a.json', /larger than 10 MB/, Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['a.md', /empty/, ' \n'],
  ['a.json', /incomplete or malformed/, serializeRun().slice(0, -5)],
  ['a.json', /not a Meniscus protocol or run/, '{"name":"a"}'],
  ['a.json', /not a Meniscus protocol or run/, 'null'],
  ['a.json', /Step 1 has no text/, JSON.stringify({ ...RUN_EXPORT.protocol, steps: [{}] })],
  ['a.json', /newer version/, JSON.stringify({ ...RUN_EXPORT, formatVersion: 2 })],
  ['a.json', /run\.startedAt is missing or invalid/, serializeRun({ startedAt: 'today' })],
  ['a.json', /run.startedAt is missing or invalid/, serializeRun({ startedAt: '2027-01-07T08:00:00+09' })],
  [
    'a.json',
    /a step that its protocol lacks/,
    serializeRun({ stepLog: [{ index: 9, enteredAt: RUN_EXPORT.run.startedAt }] }),
  ],
])('rejects %s with %s', async (fileName, expectedMessage, content) => {
  expect(await readContent(fileName, content)).toEqual({
    kind: 'error',
    message: expect.stringMatching(expectedMessage),
  });
});
