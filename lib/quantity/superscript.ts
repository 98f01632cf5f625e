const BASELINE_CHARACTERS = '0123456789-+';
export const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁺';

/** Returns `text` with its digits and signs as superscripts. */
export function toSuperscript(text: string): string {
  return text.replace(/[\d+-]/g, (character) =>
    SUPERSCRIPT_CHARACTERS.charAt(BASELINE_CHARACTERS.indexOf(character)),
  );
}
