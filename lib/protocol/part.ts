import { buf as calculateCrc32 } from 'crc-32';

import { MAX_PART_COUNT } from './limits';
import { createFailure, type ProtocolFailure } from './protocolError';

/** The content of one QR code of a compressed protocol. */
export interface Part {
  checksum: string;
  /** From 1 to `partCount`. */
  partNumber: number;
  partCount: number;
  /** A slice of the Base32 text. */
  data: string;
}

const FORMAT_VERSION = 1;
const PREFIX_PATTERN = /^MNS(\d+)/;
const PART_PATTERN = /^MNS1:([0-9A-F]{8}):(\d+)\/(\d+):([A-Z2-7]*)$/;

/** Returns the CRC-32 of `bytes` as 8 upper-case hex digits. */
export function calculateChecksum(bytes: Uint8Array): string {
  return (calculateCrc32(bytes) >>> 0).toString(16).toUpperCase().padStart(8, '0');
}

export function formatPart({ checksum, partNumber, partCount, data }: Part): string {
  return `MNS${FORMAT_VERSION}:${checksum}:${partNumber}/${partCount}:${data}`;
}

/** Returns null if `text` lacks the prefix of a part. */
export function parsePart(text: string): { ok: true; part: Part } | ProtocolFailure | null {
  const prefixMatch = PREFIX_PATTERN.exec(text);
  if (!prefixMatch) return null;
  if (Number(prefixMatch[1]) > FORMAT_VERSION) return createFailure('newerFormat');

  const [, checksum, numberDigits, countDigits, data] = PART_PATTERN.exec(text) ?? [];
  if (checksum === undefined || data === undefined) return createFailure('damagedCode');
  const partNumber = Number(numberDigits);
  const partCount = Number(countDigits);
  if (partCount > MAX_PART_COUNT) return createFailure('tooManyParts');
  if (partNumber < 1 || partNumber > partCount) return createFailure('damagedCode');
  return { ok: true, part: { checksum, partNumber, partCount, data } };
}
