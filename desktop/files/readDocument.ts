import * as v from 'valibot';

import { parseJson } from '@/lib/parseJson';
import { MAX_JSON_BYTES } from '@/lib/protocol/limits';
import { parseProtocolJson } from '@/lib/protocol/parseProtocolJson';
import type { ProtocolContent } from '@/lib/protocol/protocol';
import { describeProtocolError } from '@/lib/protocol/protocolError';
import { RUN_EXPORT_FORMAT, RUN_EXPORT_VERSION, type RunExport, runExportSchema } from '@/lib/run/runExport';

export type DocumentResult =
  | { kind: 'text'; text: string }
  | { kind: 'protocol'; protocol: ProtocolContent }
  | { kind: 'run'; runExport: RunExport }
  | { kind: 'error'; message: string };

export const TEXT_EXTENSIONS = ['.txt', '.md', '.markdown', '.rst'];
export const MAX_TEXT_BYTES = MAX_JSON_BYTES;
const BYTES_PER_MEGABYTE = 1024 * 1024;
/** A run export holds a whole protocol, and its notes as well. */
const MAX_JSON_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

const runHeaderSchema = v.object({
  format: v.literal(RUN_EXPORT_FORMAT),
  formatVersion: v.optional(v.unknown()),
});

const createError = (message: string): DocumentResult => ({ kind: 'error', message });

function readJsonDocument(text: string): DocumentResult {
  const value = parseJson(text);
  if (value === undefined) return createError('Its JSON is incomplete or malformed.');
  if (!v.is(runHeaderSchema, value)) {
    const result = parseProtocolJson(text);
    if (result.ok) return { kind: 'protocol', protocol: result.protocol };
    const isUnrelated = result.error.code === 'notProtocol';
    return createError(
      isUnrelated ? 'It is not a Meniscus protocol or run.' : `${describeProtocolError(result.error)}.`,
    );
  }
  if (typeof value.formatVersion === 'number' && value.formatVersion > RUN_EXPORT_VERSION) {
    return createError('It comes from a newer version of Meniscus. Get the latest copy of this page.');
  }
  const result = v.safeParse(runExportSchema, value, { abortEarly: true });
  if (result.success) return { kind: 'run', runExport: result.output };
  const fieldPath = v.getDotPath(result.issues[0]);
  return createError(
    `This run is damaged: ${fieldPath ? `${fieldPath} is missing or invalid` : 'it refers to a step that its protocol lacks'}.`,
  );
}

/** Reads protocol text, a protocol or a run export from `file`. An error's message states the cause to the user. */
export async function readDocument(file: File): Promise<DocumentResult> {
  const fileName = file.name.toLowerCase();
  const isJson = fileName.endsWith('.json');
  if (!isJson && !TEXT_EXTENSIONS.some((extension) => fileName.endsWith(extension))) {
    return createError(
      'It is not a .txt, .md or .json file. For a protocol in Word or a PDF, copy its text and paste it.',
    );
  }
  const maxBytes = isJson ? MAX_JSON_FILE_BYTES : MAX_TEXT_BYTES;
  if (file.size > maxBytes) return createError(`It is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB.`);

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
  } catch (error) {
    if (error instanceof DOMException)
      return createError('The browser could not read it. It may have been moved or locked.');
    return createError(
      `It is not UTF-8 text. ${isJson ? 'Save it again as UTF-8.' : 'Open it in its own app, copy the text and paste it here.'}`,
    );
  }
  if (text.trim() === '') return createError('It is empty.');
  // Mail and chat apps sometimes rename a JSON attachment to .txt.
  return isJson || /^\s*\{\s*"/.test(text) ? readJsonDocument(text) : { kind: 'text', text };
}
