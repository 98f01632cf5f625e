import type { Block } from './classifyLines';
import { findDurations } from './findDurations';
import type { BlockGroup } from './groupBlocks';
import {
  classifySection,
  isInstruction,
  type SectionKind,
  startsWithVerb,
  WARNING_PREFIX,
} from './vocabulary';

interface Section {
  kind: SectionKind | undefined;
  groups: BlockGroup[];
}

/** Notes can precede a procedure that has no heading, so a second list ends them. */
function endsAppendix(section: Section | undefined, { marker }: Block): boolean {
  if (section?.kind !== 'appendix' || marker?.label !== '1') return false;
  const lastLabel = section.groups.findLast(({ parent }) => parent.marker)?.parent.marker?.label;
  return lastLabel !== undefined && lastLabel !== '1';
}

/** Cuts `groups` at each heading. A subsection inherits the kind of the conventional section that holds it. */
function splitSections(groups: readonly BlockGroup[]): Section[] {
  const sections: Section[] = [{ kind: undefined, groups: [] }];
  let outerHeading: Block | undefined;
  for (const group of groups) {
    const { parent } = group;
    if (parent.kind !== 'heading') {
      if (endsAppendix(sections.at(-1), parent)) sections.push({ kind: 'background', groups: [] });
      sections.at(-1)?.groups.push(group);
      continue;
    }
    const isSubsection = (parent.level ?? 0) > (outerHeading?.level ?? Infinity);
    if (classifySection(parent.text)) outerHeading = parent;
    else if (!isSubsection) outerHeading = undefined;
    sections.push({ kind: outerHeading && classifySection(outerHeading.text), groups: [] });
  }
  return sections;
}

const isBullet = ({ parent }: BlockGroup) => parent.marker?.style === 'bullet';
const isOrdered = (group: BlockGroup) => group.parent.kind === 'item' && !isBullet(group);

function areInstructions(groups: readonly BlockGroup[]): boolean {
  return groups.filter(({ parent }) => isInstruction(parent.text)).length >= groups.length / 2;
}

function selectListSteps({ kind, groups }: Section, hasOrderedSteps: boolean): BlockGroup[] {
  const orderedItems = groups.filter(isOrdered);
  // Beside a numbered list, bullets are an outline, supplies or remarks.
  const items = orderedItems.length > 0 ? orderedItems : groups.filter(isBullet);
  const needsVerbs = kind === 'background' || (orderedItems.length === 0 && hasOrderedSteps);
  return needsVerbs && !areInstructions(items) ? [] : items;
}

function isProseStep({ parent, children }: BlockGroup, section: Section, hasListSteps: boolean): boolean {
  const { kind, text } = parent;
  if (kind === 'note') return WARNING_PREFIX.test(text);
  if (section.kind === 'background')
    return kind === 'paragraph' && startsWithVerb(text) && /[.:]$/.test(text);
  if (kind === 'table') return true;
  if (kind !== 'paragraph' || /^(?:this|the following) (?:protocol|procedure|method)\b/i.test(text))
    return false;
  if (!hasListSteps || isInstruction(text)) return true;
  return findDurations([text, ...children.map((child) => child.text)].join('\n')).length > 1;
}

/** Returns the members of `groups` that are steps, as opposed to introductions, supply lists and references. */
export function selectSteps(groups: readonly BlockGroup[]): Set<BlockGroup> {
  const sections = splitSections(groups).filter(({ kind }) => kind !== 'appendix');
  const hasOrderedSteps = sections.some((section) => selectListSteps(section, true).some(isOrdered));
  const listSteps = sections.flatMap((section) => selectListSteps(section, hasOrderedSteps));
  const proseSteps = sections.flatMap((section) =>
    section.groups.filter((group) => isProseStep(group, section, listSteps.length > 0)),
  );
  const steps = [...listSteps, ...proseSteps];
  return new Set(
    steps.length > 0
      ? steps
      : groups.filter(({ parent }) => parent.kind !== 'heading' && parent.kind !== 'metadata'),
  );
}
