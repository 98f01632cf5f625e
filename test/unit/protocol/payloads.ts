import { deflateRawSync } from 'node:zlib';

import { base32nopad } from '@scure/base';

import { decodeScannedCode } from '@/lib/protocol/decodeScannedCode';
import { calculateChecksum } from '@/lib/protocol/part';

export const createPayloadJson = (overrides = {}) =>
  JSON.stringify({ sourceId: 'source', version: 1, title: 'Title', steps: [{ text: 'Mix.' }], ...overrides });

/** Encodes any text or bytes with Node's zlib, as another program would, and checks no limit. */
export function encodeWithZlib(payload, partCount = 1) {
  const bytes = Buffer.from(payload);
  const checksum = calculateChecksum(bytes);
  const data = base32nopad.encode(new Uint8Array(deflateRawSync(bytes)));
  const sliceLength = Math.ceil(data.length / partCount);
  return Array.from(
    { length: partCount },
    (_, index) =>
      `MNS1:${checksum}:${index + 1}/${partCount}:${data.slice(index * sliceLength, (index + 1) * sliceLength)}`,
  );
}

/** Returns the result of each scan. */
export function decodeCodes(texts) {
  let state = { buffers: {} };
  return texts.map((text) => (state = decodeScannedCode(state.buffers, text)).result);
}
