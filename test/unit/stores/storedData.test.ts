import { summarizeCellCount } from '@/lib/calculators/cellCount/describeCellCount';
import { summarizeDilution } from '@/lib/calculators/dilution/summarizeDilution';
import { summarizeMasterMix } from '@/lib/calculators/masterMix/describeMasterMix';
import { summarizeSeeding } from '@/lib/calculators/seeding/describeSeeding';
import { summarizeSerialDilution } from '@/lib/calculators/serialDilution/describeSerialDilution';
import { summarizeSolution } from '@/lib/calculators/solution/describeSolution';

import { launchApp } from '../launchApp';
import storedData from './storedData.v1.json';

function launchOnStoredData() {
  const storedValues = new Map(
    Object.entries(storedData).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return launchApp({ device: { storedValues } });
}

test('every collection of format version 1 opens whole', async () => {
  const { stores } = await launchOnStoredData();
  for (const [key, { records }] of Object.entries(storedData)) {
    const storeName = key.replace('meniscus.', '').replace('calcState', 'calculators');
    expect(stores[storeName].getState()).toMatchObject({ status: 'ready', records });
  }
  expect(stores.toasts.getState().toasts).toEqual([]);
});

test.each([
  ['dilution', '10 mM → 1 mM · 100 µL', summarizeDilution],
  ['serialDilution', '8 tubes · 3.33 mM to 1.52 µM', summarizeSerialDilution],
  ['masterMix', '96 reactions · 1.9 mL of mix', summarizeMasterMix],
  ['solution', '2.92 g · 100 mL at 0.5 M', summarizeSolution],
  ['cellCount', '1.00 × 10⁶ cells/mL · 96.2%', (inputs) => summarizeCellCount(inputs, [])],
  ['seeding', '845 µL cells + 9.72 mL medium', summarizeSeeding],
])('the %s inputs of format version 1 still give %s', async (tool, expectedSummary, summarizeInputs) => {
  const { stores } = await launchOnStoredData();
  expect(summarizeInputs(stores.calculators.getInputSource(tool).getInputs()).replace(/\s/g, ' ')).toBe(
    expectedSummary,
  );
});
