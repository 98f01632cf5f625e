import { base32nopad } from '@scure/base';
import { deflateSync, strToU8 } from 'fflate';

import { MAX_PART_COUNT, MAX_PART_LENGTH } from './limits';
import { parseProtocolJson } from './parseProtocolJson';
import { calculateChecksum, formatPart } from './part';
import type { ProtocolContent } from './protocol';
import { createFailure, type ProtocolFailure } from './protocolError';
import { serializeProtocol } from './serializeProtocol';

export type EncodeResult = { ok: true; parts: string[] } | ProtocolFailure;

/** Returns the text of each QR code, in parts of nearly equal length. Refuses whatever the decoder would. */
export function encodeProtocolParts(protocol: ProtocolContent): EncodeResult {
  const json = serializeProtocol(protocol);
  const validation = parseProtocolJson(json);
  if (!validation.ok) return validation;

  const bytes = strToU8(json);
  const checksum = calculateChecksum(bytes);
  const data = base32nopad.encode(deflateSync(bytes, { level: 9 }));
  const longestHeader = formatPart({
    checksum,
    partNumber: MAX_PART_COUNT,
    partCount: MAX_PART_COUNT,
    data: '',
  });
  const partCount = Math.ceil(data.length / (MAX_PART_LENGTH - longestHeader.length));
  if (partCount > MAX_PART_COUNT) return createFailure('tooManyParts');

  const getOffset = (index: number) => Math.ceil((data.length * index) / partCount);
  const parts = Array.from({ length: partCount }, (_, index) =>
    formatPart({
      checksum,
      partNumber: index + 1,
      partCount,
      data: data.slice(getOffset(index), getOffset(index + 1)),
    }),
  );
  return { ok: true, parts };
}
