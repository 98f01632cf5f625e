/** Word writes characters of the Symbol font as private-use code points: U+F000 plus the font's own code. */
export const SYMBOL_FONT_CHARACTERS: Partial<Record<string, string>> = {
  '\uF02D': '−',
  '\uF044': 'Δ',
  '\uF061': 'α',
  '\uF062': 'β',
  '\uF067': 'γ',
  '\uF06B': 'κ',
  '\uF06C': 'λ',
  '\uF06D': 'µ',
  '\uF07E': '~',
  '\uF0A3': '≤',
  '\uF0AE': '→',
  '\uF0B0': '°',
  '\uF0B1': '±',
  '\uF0B3': '≥',
  '\uF0B4': '×',
  '\uF0BB': '≈',
};

/** Terminal colour codes, and control and format characters other than line breaks, tabs and an emoji's joiner. */
const INVISIBLE_TEXT = /\u001B\[[\d;]*m|(?![\n\t]|\u200D\p{Extended_Pictographic})[\p{Cc}\p{Cf}]/gu;

/**
 * Replaces the layout characters of word processors and PDFs with plain ones. NFKC applies only to ligatures and
 * full-width forms, because it would also turn 10⁶ into 106.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\u00AD\n *(?=\p{Ll})/gu, '')
    .replace(INVISIBLE_TEXT, '')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/[\uFB00-\uFB06\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/\p{Co}(?!\t)/gu, (character) => SYMBOL_FONT_CHARACTERS[character] ?? character)
    .replace(/^([ \t]*)\p{Co}(?=[ \t])/gmu, '$1•');
}
