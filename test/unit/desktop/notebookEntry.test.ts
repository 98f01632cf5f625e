import { buildNotebookEntry } from '@/desktop/run/buildNotebookEntry';
import { formatEntryText } from '@/desktop/run/formatEntryText';

import { RUN_EXPORT } from '../../fakes/runExport';

test('formats a run in the time zone of the phone', () => {
  expect(formatEntryText(buildNotebookEntry(RUN_EXPORT)).replaceAll('\u00A0', ' ')).toBe(`Western blot
Abandoned · Protocol version 2 · 2 notes
Started: 7 Jan 2027, 17:00
Ended: 8 Jan 2027, 09:20
Duration: 16 h 20 min
Steps reached: 3 of 4

1. Block in 10 mL of 5% milk for 1 h.
   Started 17:00 · took 1 h 2 min · planned 1 h · 2 visits
   Note (17:05): Used BSA instead of milk.

2. Add 5 µL of antibody.
   Leave overnight at 4 °C.
   Started 18:00 · took 14 h 58 min · 2 visits

3. Wash until the <b>background</b> clears.
   Started 8 Jan 2027, 09:00 · took 20 min
   Note (8 Jan 2027, 09:10): <img src=x onerror=alert(1)>

4. Image the membrane.
   Not reached

Recorded with Meniscus · Times in Asia/Tokyo · Run run-1`);
});

test('falls back to UTC, and says so, for an unknown time zone', () => {
  const { facts, footer } = buildNotebookEntry({ ...RUN_EXPORT, timeZone: 'Nowhere/Unknown' });
  expect(facts[0].value).toBe('7 Jan 2027, 08:00');
  expect(footer).toContain('Times in UTC');
});
