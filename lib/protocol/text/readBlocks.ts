import { type Block, classifyLines } from './classifyLines';
import { findDurations } from './findDurations';
import { joinWrappedLines } from './joinWrappedLines';
import { normalizeText } from './normalizeText';
import { stripInlineMarkup } from './stripInlineMarkup';
import { classifySection, endsSentence, hasHeadingForm, isInstruction } from './vocabulary';

const METADATA_PREFIX =
  /^(?:(?:title|authors?|date|version|revision|created|(?:last )?(?:updated|modified)|source|doi|description|(?:expected|total|estimated) time) ?:|(?:adapted|modified) from |(?:written|prepared|contributed) by |page \d+(?: of \d+)?$|©|<!--|https?:\S+$)/i;

/** Plain text has no heading markup, so a heading is recognised by its form and by the block after it. */
function isUnmarkedHeading(text: string, nextBlock: Block | undefined): boolean {
  if (classifySection(text)) return true;
  if (!nextBlock || !hasHeadingForm(text)) return false;
  const isName = !isInstruction(text) || (text.split(' ').length <= 4 && !/:$|\d \S/.test(text));
  if (/^(?:day|part|stage|phase|section) \w{1,3}\b/i.test(text)) return isName || nextBlock.kind === 'item';
  if (nextBlock.kind === 'item')
    return isName && !(text.endsWith(':') && nextBlock.marker?.style === 'bullet');
  return (
    nextBlock.kind === 'paragraph' &&
    endsSentence(nextBlock.text) &&
    !isInstruction(text) &&
    !/^\d/.test(text) &&
    findDurations(text).length === 0
  );
}

/** Returns the headings, list items, paragraphs, notes and table rows of `text`, without markup. */
export function readBlocks(text: string): Block[] {
  return joinWrappedLines(classifyLines(normalizeText(text)))
    .map((block) => ({ ...block, text: stripInlineMarkup(block.text) }))
    .filter((block) => block.text !== '')
    .map((block, index, blocks): Block => {
      if (block.kind !== 'paragraph') return block;
      if (METADATA_PREFIX.test(block.text)) return { ...block, kind: 'metadata' };
      const nextBlock = blocks[index + 1];
      const isNested = block.indent > (nextBlock?.indent ?? 0) + 1 && blocks[index - 1]?.kind === 'item';
      return !isNested && isUnmarkedHeading(block.text, nextBlock) ? { ...block, kind: 'heading' } : block;
    });
}
