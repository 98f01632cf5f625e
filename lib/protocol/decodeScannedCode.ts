import { decodeProtocolData } from './decodeProtocolData';
import { parseProtocolJson, type ProtocolResult } from './parseProtocolJson';
import { parsePart } from './part';

/** The data read so far of each incomplete protocol, by checksum and part count. Null marks a missing part. */
export type PartBuffers = Readonly<Record<string, readonly (string | null)[]>>;

export interface ScanProgress {
  ok: true;
  protocol: null;
  partCount: number;
  missingPartNumbers: number[];
}

export type ScanResult = ProtocolResult | ScanProgress;

/** Adds the text of one QR code, either payload JSON or a part, to `buffers`. `result` concerns that code's protocol. */
export function decodeScannedCode(
  buffers: PartBuffers,
  text: string,
): { buffers: PartBuffers; result: ScanResult } {
  const parsed = parsePart(text.trim());
  if (!parsed) return { buffers, result: parseProtocolJson(text) };
  if (!parsed.ok) return { buffers, result: parsed };

  const { checksum, partNumber, partCount, data } = parsed.part;
  const key = `${checksum}/${partCount}`;
  const slices = [...(buffers[key] ?? Array<null>(partCount).fill(null))];
  slices[partNumber - 1] = data;
  const missingPartNumbers = slices.flatMap((slice, index) => (slice === null ? [index + 1] : []));
  if (missingPartNumbers.length > 0) {
    return {
      buffers: { ...buffers, [key]: slices },
      result: { ok: true, protocol: null, partCount, missingPartNumbers },
    };
  }
  // The checksum cannot identify a damaged part, so a failure discards all parts of its protocol too.
  const { [key]: _completedSlices, ...otherBuffers } = buffers;
  return { buffers: otherBuffers, result: decodeProtocolData(slices.join(''), checksum) };
}
