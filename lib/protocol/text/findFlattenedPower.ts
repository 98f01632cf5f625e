import { toSuperscript } from '@/lib/quantity/superscript';

export interface FlattenedPower {
  writtenNumber: string;
  suggestedNumber: string;
  /** The whole text, with `suggestedNumber` substituted. */
  correctedText: string;
}

const FLATTENED_POWER =
  /(?<=\d ?[x×] ?)10(?:[2-9]|1[0-2])\b(?! ?(?:mm|%))|(?<![\d.,])\b10[3-9](?= (?:cells|cfu|pfu|copies)\b)/i;

/** Finds the first power of ten whose exponent a copy from a PDF may have lowered, as in `2 × 106 cells`. */
export function findFlattenedPower(text: string): FlattenedPower | undefined {
  const [writtenNumber] = FLATTENED_POWER.exec(text) ?? [];
  if (!writtenNumber) return undefined;
  const suggestedNumber = `10${toSuperscript(writtenNumber.slice(2))}`;
  return { writtenNumber, suggestedNumber, correctedText: text.replace(FLATTENED_POWER, suggestedNumber) };
}
