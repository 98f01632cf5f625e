import { base32nopad } from '@scure/base';
import { Inflate } from 'fflate';

import { MAX_JSON_BYTES } from './limits';
import { parseProtocolJson, type ProtocolResult } from './parseProtocolJson';
import { calculateChecksum } from './part';
import { createFailure } from './protocolError';

/** DEFLATE expands at most 1,032-fold, so one chunk of input overshoots the limit by about 1 MB at most. */
const INPUT_CHUNK_BYTES = 1024;

/** Returns null as soon as the output exceeds `MAX_JSON_BYTES`. Throws if `input` is not raw DEFLATE. */
function inflateWithinLimit(input: Uint8Array): Uint8Array | null {
  const output = new Uint8Array(MAX_JSON_BYTES);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    if (byteCount + chunk.length <= MAX_JSON_BYTES) output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < input.length; offset += INPUT_CHUNK_BYTES) {
    const endOffset = offset + INPUT_CHUNK_BYTES;
    inflater.push(input.subarray(offset, endOffset), endOffset >= input.length);
    if (byteCount > MAX_JSON_BYTES) return null;
  }
  return output.subarray(0, byteCount);
}

/** Decodes `data`, the concatenated Base32 text of all parts, and verifies it against `checksum`. */
export function decodeProtocolData(data: string, checksum: string): ProtocolResult {
  let json: string;
  try {
    const bytes = inflateWithinLimit(base32nopad.decode(data));
    if (!bytes) return createFailure('tooLarge');
    if (calculateChecksum(bytes) !== checksum) return createFailure('damagedCode');
    json = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return createFailure('damagedCode');
  }
  return parseProtocolJson(json);
}
