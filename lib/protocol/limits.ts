export { MAX_DURATION_SEC } from '@/lib/time/duration';

export const MAX_PART_COUNT = 200;
/** The capacity of a version 15 QR code at level M. The encoder keeps to it; the decoder accepts longer parts. */
export const MAX_PART_LENGTH = 600;
export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_STEP_COUNT = 500;
/** In code points. */
export const MAX_STEP_TEXT_LENGTH = 1000;
/** In code points. Applies to `title`, `sourceId` and `timerLabel`. */
export const MAX_NAME_LENGTH = 200;

/** Returns whether `text` has at most `maxLength` code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= 2 * maxLength && Array.from(text).length <= maxLength);
}
