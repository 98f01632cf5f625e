import { formatSubscript, formatSuperscript } from '@/lib/protocol/text/formatScript';
import { SYMBOL_FONT_CHARACTERS } from '@/lib/protocol/text/normalizeText';

const BLOCK_SELECTOR =
  'p, div, section, article, header, footer, blockquote, dt, dd, figcaption, caption, td, th, li';
const LIST_INDENT = '   ';
const SYMBOL_FONT_OFFSET = 0xf000;

const isSuperscript = (element: HTMLElement) =>
  element.tagName === 'SUP' || element.style.verticalAlign === 'super';
const isSubscript = (element: HTMLElement) =>
  element.tagName === 'SUB' || element.style.verticalAlign === 'sub';
const hasSymbolFont = (element: HTMLElement) =>
  /^"?symbol"?(?:,|$)/i.test(element.style.fontFamily || (element.getAttribute('face') ?? ''));
const joinLines = (text: string) => text.replace(/\s+/g, ' ').trim();

function convertSymbolText(text: string): string {
  return text.replace(
    /[!-ÿ]/g,
    (character) =>
      SYMBOL_FONT_CHARACTERS[String.fromCharCode(SYMBOL_FONT_OFFSET + character.charCodeAt(0))] ?? character,
  );
}

function convertList(list: HTMLElement): string {
  let itemNumber = list instanceof HTMLOListElement ? list.start : undefined;
  const items = Array.from(list.children, (child) => {
    const text = convertNode(child)
      .trim()
      .replace(/\n(?:\s*\n)?/g, `\n${LIST_INDENT}`);
    // Google Docs puts a nested list beside the items of its parent.
    if (!child.matches('li')) return LIST_INDENT + text;
    return `${itemNumber === undefined ? '-' : `${itemNumber++}.`} ${text}`;
  });
  return `\n\n${items.join('\n')}\n\n`;
}

function convertNode(node: Node): string {
  if (node instanceof Comment) return '';
  if (!(node instanceof HTMLElement)) return (node.textContent ?? '').replace(/\s+/g, ' ');
  if (node.matches('script, style, template')) return '';
  if (node.matches('br')) return '\n';
  if (node.matches('pre')) return `\n\n${node.textContent}\n\n`;
  if (node.matches('ol, ul')) return convertList(node);
  if (node instanceof HTMLTableElement && node.querySelector('td + td') && !node.querySelector('li')) {
    const rows = Array.from(
      node.rows,
      ({ cells }) => `| ${Array.from(cells, (cell) => joinLines(convertNode(cell))).join(' | ')} |`,
    );
    return `${node.caption ? convertNode(node.caption) : ''}\n\n${rows.join('\n')}\n\n`;
  }

  const text = Array.from(node.childNodes, convertNode).reduce(
    (prefix, childText) => prefix + (prefix.endsWith('\n') ? childText.replace(/^ /, '') : childText),
    '',
  );
  const displayedText =
    hasSymbolFont(node) && !node.querySelector('[style*=font-family]') ? convertSymbolText(text) : text;
  if (isSuperscript(node)) return formatSuperscript(displayedText);
  if (isSubscript(node)) return formatSubscript(displayedText);
  if (/^H\d$/.test(node.tagName))
    return `\n\n${'#'.repeat(Number(node.tagName[1]))} ${joinLines(displayedText)}\n\n`;
  if (!node.matches(BLOCK_SELECTOR)) return displayedText;
  // Word writes a list item as a paragraph that holds its own marker, with its depth in a style.
  const wordListLevel = Number(
    /mso-list:\s*l\d+ level([1-9])/.exec(node.getAttribute('style') ?? '')?.[1] ?? 1,
  );
  const content = displayedText.startsWith('\n') ? displayedText : displayedText.replace(/^ +/, '');
  return `\n\n${LIST_INDENT.repeat(wordListLevel - 1)}${content}\n\n`;
}

/**
 * Returns clipboard `html` as text, or undefined if the clipboard's plain text is as good. Plain text loses list
 * numbers and superscripts (10⁶ becomes 106), and turns a µL typed in the Symbol font into mL.
 */
export function convertHtmlToText(html: string): string | undefined {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  const hasStructure = Array.from(body.querySelectorAll('*')).some(
    (element) =>
      element instanceof HTMLElement &&
      (element.matches('li, h1, h2, h3, h4') ||
        isSuperscript(element) ||
        isSubscript(element) ||
        hasSymbolFont(element)),
  );
  return hasStructure
    ? convertNode(body)
        .replace(/\n\s*\n/g, '\n\n')
        .trim()
    : undefined;
}
