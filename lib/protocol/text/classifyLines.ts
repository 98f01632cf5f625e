import { findListMarkers, type ListMarker } from './findListMarkers';
import { NOTE_PREFIX } from './vocabulary';

/** A line, or several wrapped lines once they are joined. */
export interface Block {
  kind: 'heading' | 'item' | 'paragraph' | 'note' | 'table' | 'metadata';
  text: string;
  /** In columns. */
  indent: number;
  followsBlankLine: boolean;
  /** Set for an `item`. */
  marker?: ListMarker;
  /** Set for a `heading` whose markup states it; 1 is the outermost. */
  level?: number;
}

const TAB_WIDTH = 4;
/** A horizontal rule, heading underline, table border, code fence or reStructuredText link target. */
const MARKUP_LINE = /^(?:[-=~^*_+#|:\s]{3,}|[|>]|```\w*|\.\. _[\w -]+:)$/;
const UNDERLINE_CHARACTERS = '=-~^';

function measureIndent(line: string): number {
  return line.slice(0, line.length - line.trimStart().length).replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

/** Restores the line breaks of a numbered list that was pasted as one line. */
function splitInlineList(line: string): string[] {
  let itemNumber = Number(/^\s*(\d{1,3})[.)] /.exec(line)?.[1]);
  return line
    .replace(/(?<=\.) (?=(\d{1,3})[.)] \p{Lu})/gu, (space, label: string) => {
      if (Number(label) !== itemNumber + 1) return space;
      itemNumber += 1;
      return '\n';
    })
    .split('\n');
}

function countFrontMatterLines(lines: readonly string[]): number {
  const start = lines.findIndex(Boolean);
  return lines[start] === '---' && /^\w+:/.test(lines[start + 1] ?? '')
    ? lines.indexOf('---', start + 1) + 1
    : 0;
}

function readTableRow(line: string, separator: RegExp): Pick<Block, 'kind' | 'text'> {
  const cells = line
    .replace(/^\|/, '')
    .split(separator)
    .map((cell) => cell.trim());
  // A dash keeps the cells after an empty one in their columns.
  const filledCells = cells.slice(0, cells.findLastIndex(Boolean) + 1).map((cell) => cell || '–');
  return { kind: 'table', text: filledCells.join(' · ') };
}

function readDirective(name: string, argument: string): Pick<Block, 'kind' | 'text'> {
  const text = `${name.charAt(0).toUpperCase()}${name.slice(1)}: ${argument}`.trim();
  return { kind: NOTE_PREFIX.test(text) ? 'note' : 'metadata', text };
}

/** Returns one block for each line of normalized `text` that has content. Inline markup is kept. */
export function classifyLines(text: string): Block[] {
  // A `>` before a number means "more than" and is not a Markdown quote.
  const rawLines = text
    .split('\n')
    .flatMap(splitInlineList)
    .map((line) => line.replace(/^(\s*)> ?(?=[^\d\s=])/, '$1'));
  const lines = rawLines.map((line) => line.trim());
  const contentLines = lines.map((line) => (MARKUP_LINE.test(line) ? '' : line));
  const markers = findListMarkers(contentLines);
  const frontMatterLineCount = countFrontMatterLines(lines);
  const hasCells = (index: number, separator: string) => !markers[index] && lines[index]?.includes(separator);
  const isTableRow = (index: number, separator: string) =>
    hasCells(index, separator) && (hasCells(index - 1, separator) || hasCells(index + 1, separator));
  let isInColumnTable = false;

  function classifyLine(line: string, index: number): Omit<Block, 'indent' | 'followsBlankLine'> {
    if (index < frontMatterLineCount) return { kind: 'metadata', text: line };

    const [, hashes, headingText = ''] = /^(#{1,6})(?!\d)\s*(.*)/.exec(line) ?? [];
    if (hashes) return { kind: 'heading', level: hashes.length, text: headingText.replace(/ #{1,6}$/, '') };

    const [, directiveName, argument = ''] = /^\.\.\s+([\w-]+)::\s*(.*)/.exec(line) ?? [];
    if (directiveName) return readDirective(directiveName, argument);

    const marker = markers[index];
    if (marker) return { kind: 'item', marker, text: line.slice(marker.length) };

    const [, underline] = /^([-=~^])\1{2,}$/.exec(lines[index + 1] ?? '') ?? [];
    if (underline && !contentLines[index - 1] && !line.endsWith('.')) {
      return { kind: 'heading', level: UNDERLINE_CHARACTERS.indexOf(underline) + 1, text: line };
    }
    if (isInColumnTable) return readTableRow(line, /\s{2,}|\t/);
    if (isTableRow(index, '|')) return readTableRow(line, /\|/);
    if (isTableRow(index, '\t') && !line.endsWith('.')) return readTableRow(line, /\t/);
    return { kind: NOTE_PREFIX.test(line) ? 'note' : 'paragraph', text: line };
  }

  return contentLines.flatMap((line, index) => {
    const rawLine = rawLines[index] ?? '';
    if (line === '') {
      isInColumnTable = /^\s*=+\s+=/.test(rawLine);
      return [];
    }
    return {
      ...classifyLine(line, index),
      indent: measureIndent(rawLine),
      followsBlankLine: !lines[index - 1],
    };
  });
}
