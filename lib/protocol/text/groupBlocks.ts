import type { Block } from './classifyLines';
import { classifySection, hasHeadingForm, isInstruction, startsWithVerb } from './vocabulary';

/** A top-level block with the sub-items, notes and tables that belong to it. */
export interface BlockGroup {
  parent: Block;
  children: Block[];
}

const MAX_NESTING_DEPTH = 4;

const getItemNumber = (block: Block | undefined) =>
  block?.marker?.style === 'number' ? Number(block.marker.label) : NaN;

/** True if `item` is the first instruction after `children` that list amounts or supplies. */
function resumesSteps(item: Block, children: readonly Block[]): boolean {
  return (
    children.length > 1 && startsWithVerb(item.text) && !children.some(({ text }) => isInstruction(text))
  );
}

function isChildItem(item: Block, { parent, children }: BlockGroup): boolean {
  const style = item.marker?.style;
  const lastChild = children.at(-1);
  if (parent.kind === 'note')
    return /^\p{L}+:?$/u.test(parent.text) && (!lastChild || !item.followsBlankLine);
  if (style === 'outline') return false;
  if (parent.kind === 'table') return false;
  if (parent.kind === 'paragraph') return style === 'bullet' && !resumesSteps(item, children);
  if (style !== parent.marker?.style) {
    return parent.marker?.style === 'bullet'
      ? item.indent > parent.indent + 1
      : item.indent >= parent.indent - 1 && style !== 'capital';
  }
  const itemNumber = getItemNumber(item);
  const isNextSibling =
    itemNumber === getItemNumber(parent) + 1 && itemNumber !== getItemNumber(lastChild) + 1;
  // Word's second-level bullet, which a paste leaves unindented.
  const isHollowBullet = parent.marker?.label === '•' && /[o◦○]/.test(item.marker?.label ?? '');
  return isHollowBullet || (item.indent > parent.indent + 1 && !isNextSibling);
}

function isIngredient({ text, followsBlankLine }: Block, parent: Block): boolean {
  if (isInstruction(text)) return false;
  return parent.text.endsWith(':')
    ? /\d/.test(text)
    : !followsBlankLine && /^[\d.,]+ ?[mµμun]?[lLg]\b/.test(text);
}

function isChild(block: Block, group: BlockGroup, nextNumberedItem: Block | undefined): boolean {
  const { parent } = group;
  if (parent.kind === 'heading' || parent.kind === 'metadata') return false;
  switch (block.kind) {
    case 'heading':
    case 'metadata':
      return false;
    case 'item':
      return isChildItem(block, group);
    case 'table':
      if (parent.kind === 'table') return !block.followsBlankLine;
      return (
        parent.kind === 'item' ||
        (parent.kind === 'paragraph' && (parent.text.endsWith(':') || isInstruction(parent.text)))
      );
    case 'note':
    case 'paragraph': {
      const isInsideList = getItemNumber(nextNumberedItem) === getItemNumber(parent) + 1;
      const isIndented = parent.kind !== 'paragraph' && block.indent > parent.indent + 1;
      const isRemark = block.kind === 'note' && !/^\p{L}+:?$/u.test(block.text);
      return isInsideList || isIndented || isRemark || isIngredient(block, parent);
    }
  }
}

/** True if the parent only names or introduces its children, which are the steps. */
function isContainer({ parent, children }: BlockGroup, nextGroup: BlockGroup | undefined): boolean {
  if (parent.kind !== 'item' && parent.kind !== 'paragraph') return false;
  if (classifySection(parent.text)) return true;
  if (nextGroup?.parent.marker?.label.startsWith(`${parent.marker?.label}.`))
    return hasHeadingForm(parent.text);
  const items = children.filter(({ kind }) => kind === 'item');
  const outerItems = items.filter(({ indent }) => indent === items[0]?.indent);
  const hasSteps = outerItems.filter(({ text }) => isInstruction(text)).length > outerItems.length / 2;
  const isName =
    hasHeadingForm(parent.text) && (!startsWithVerb(parent.text) || parent.marker?.style === 'capital');
  return hasSteps && (parent.kind === 'paragraph' || isName);
}

/** Groups `blocks` so that each group is at most one step. */
export function groupBlocks(blocks: readonly Block[], depth = 0): BlockGroup[] {
  const nextNumberedItems = new Map<Block, Block | undefined>();
  blocks.reduceRight<Block | undefined>((nextItem, block) => {
    nextNumberedItems.set(block, nextItem);
    return block.marker?.style === 'number' ? block : nextItem;
  }, undefined);

  const groups: BlockGroup[] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group && isChild(block, group, nextNumberedItems.get(block))) group.children.push(block);
    else groups.push({ parent: block, children: [] });
  }

  return groups.flatMap((group, index) => {
    if (depth === MAX_NESTING_DEPTH || !isContainer(group, groups[index + 1])) return group;
    const { parent, children } = group;
    const isLeadIn = parent.text.endsWith(':') && hasHeadingForm(parent.text);
    const kind = parent.kind === 'item' || isLeadIn ? 'heading' : parent.kind;
    return [{ parent: { ...parent, kind }, children: [] }, ...groupBlocks(children, depth + 1)];
  });
}
