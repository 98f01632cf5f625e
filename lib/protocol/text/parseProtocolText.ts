import { isWithinLength, MAX_NAME_LENGTH } from '../limits';
import type { Block } from './classifyLines';
import { findDurations } from './findDurations';
import { type BlockGroup, groupBlocks } from './groupBlocks';
import { readBlocks } from './readBlocks';
import { NO_TIMER, readStepTimer, type StepTimer } from './readStepTimer';
import { selectSteps } from './selectSteps';
import { splitLongText } from './splitStepText';
import { classifySection, hasHeadingForm, isInstruction } from './vocabulary';

/** A step, or the text between two steps that is not one. */
export interface Passage extends StepTimer {
  isStep: boolean;
  text: string;
}

export interface ParsedProtocolText {
  /** Empty if the text has none. */
  title: string;
  passages: Passage[];
}

const TITLE_FIELD = /^(?:title|protocol) ?: ?["']?(.+?)["']?$/i;

function isTitle({ kind, text }: Block, nextBlock: Block | undefined): boolean {
  if (classifySection(text) || /^(?:day|part|step) \d/i.test(text)) return false;
  if (kind === 'heading') return true;
  if (kind !== 'paragraph' || !nextBlock || /[.:]$|\n/.test(text)) return false;
  if (!isInstruction(text))
    return hasHeadingForm(text) || nextBlock.followsBlankLine || nextBlock.kind === 'item';
  // A title can begin with a verb ("Heat shock"), but is then set apart from the text or punctuated differently.
  const isSetApart =
    nextBlock.kind !== 'paragraph' ||
    nextBlock.text.endsWith('.') ||
    (nextBlock.followsBlankLine && !/ the /.test(text));
  return (
    isSetApart &&
    (nextBlock.kind === 'item' || hasHeadingForm(text)) &&
    !/ \d/.test(text) &&
    findDurations(text).length === 0
  );
}

function findTitleBlock(blocks: readonly Block[]): Block | undefined {
  const bodyIndex = blocks.findIndex(({ kind }) => kind !== 'metadata');
  return blocks.find(
    (block, index) =>
      index <= bodyIndex &&
      isWithinLength(block.text, MAX_NAME_LENGTH) &&
      (block.kind === 'metadata' ? TITLE_FIELD.test(block.text) : isTitle(block, blocks[index + 1])),
  );
}

function formatBlock({ marker, text }: Block): string {
  if (!marker) return text;
  return `${marker.style === 'bullet' ? '•' : `${marker.label}.`} ${text}`;
}

/** `heading` becomes the first line of the step, but never sets its timer. */
function buildSteps({ parent, children }: BlockGroup, heading: string | undefined): Passage[] {
  const prefix = heading === undefined ? '' : `${heading}\n`;
  return splitLongText(prefix + [parent.text, ...children.map(formatBlock)].join('\n')).map(
    (text, index) => ({
      isStep: true,
      text,
      ...readStepTimer(index === 0 ? text.slice(prefix.length) : text),
    }),
  );
}

/**
 * Reads a protocol from pasted text, Markdown or reStructuredText. Every word of `text` is in the title or a
 * passage; only markup, link addresses and the steps' own list markers are removed.
 */
export function parseProtocolText(text: string): ParsedProtocolText {
  const blocks = readBlocks(text);
  const titleBlock = findTitleBlock(blocks);
  const groups = groupBlocks(blocks.filter((block) => block !== titleBlock));
  const stepGroups = selectSteps(groups);

  const passages: Passage[] = [];
  let excludedBlocks: Block[] = [];
  function flushExcludedBlocks(): void {
    if (excludedBlocks.length === 0) return;
    passages.push({ isStep: false, text: excludedBlocks.map(formatBlock).join('\n'), ...NO_TIMER });
    excludedBlocks = [];
  }

  for (const group of groups) {
    if (!stepGroups.has(group)) {
      for (const block of [group.parent, ...group.children]) excludedBlocks.push(block);
      continue;
    }
    const lastHeading = excludedBlocks.findLast(
      (block) => block.kind === 'heading' && classifySection(block.text) !== 'appendix',
    );
    const heading = lastHeading && !classifySection(lastHeading.text) ? lastHeading : undefined;
    if (heading === excludedBlocks.at(-1)) excludedBlocks.pop();
    flushExcludedBlocks();
    passages.push(...buildSteps(group, heading?.text));
  }
  flushExcludedBlocks();
  return { title: titleBlock?.text.replace(TITLE_FIELD, '$1').replace(/:$/, '') ?? '', passages };
}
