import type { Stores } from '@/stores/createStores';

import { createSampleRun } from './createSampleRun';
import { SAMPLE_PROTOCOLS } from './sampleProtocols';

const DAY_MS = 86_400_000;

/** By protocol title, oldest first. */
const PAST_RUNS: Record<string, { ageDays: number; noteTexts?: Record<number, string> }[]> = {
  'Passaging adherent cells': [
    { ageDays: 11 },
    { ageDays: 7, noteTexts: { 3: 'Needed 2 more minutes to detach.' } },
    { ageDays: 4, noteTexts: { 9: 'Passage 14.' } },
  ],
  'Heat-shock transformation': [
    { ageDays: 2, noteTexts: { 1: 'Used 5 µL of the ligation instead.', 3: 'Bath read 41.5 °C.' } },
  ],
};

/** Adds the sample protocols that are missing, with their past runs. Requires loaded collections. */
export function addSampleData({ protocols, runs }: Pick<Stores, 'protocols' | 'runs'>, now: number): void {
  for (const content of SAMPLE_PROTOCOLS) {
    if (protocols.findDuplicate(content)) continue;
    const protocol = protocols.importProtocol(content);
    for (const { ageDays, noteTexts } of PAST_RUNS[content.title] ?? []) {
      runs.saveRecord(createSampleRun(protocol, now - ageDays * DAY_MS, noteTexts));
    }
  }
}
