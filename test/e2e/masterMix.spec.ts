import {
  expectCopiedResult,
  expectResults,
  fillFields,
  openTool,
  pressButton,
  pressKeys,
  setTextScale,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expectRangeError, reopenTool } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

const getTotals = (page) => page.getByTestId(/result-totalVolume-\d/);

async function enterQpcrPlate(page) {
  await pressButton(page, '2× qPCR');
  await pressKeys(page, '9', '6', 'Done');
}

test.beforeEach(({ page }) => openTool(page, 'masterMix'));

test('Acceptance 4: Master mix', async ({ page }) => {
  await auditScreen(page, 'mix-empty');
  await pressKeys(page, '1', '0');
  await expect(page.getByTestId('input-extraPct')).toHaveValue('10');
  await page.getByTestId('option-component-0-volume').click();
  await pressKeys(page, '2');
  await expectResults(page, { 'totalVolume-0': '22 µL' });
  await expect(page.getByTestId('result-totalVolume-0')).toBeInViewport();
  await auditScreen(page, 'mix-one-component');
});

test('Acceptance 7: Copy a result', async ({ page }) => {
  await enterQpcrPlate(page);
  await expectCopiedResult(page, 'totalVolume-1', '84.5');
  await expectCopiedResult(page, 'waterVolume', '676');
});

test('a starting mix gives a pipetting table, which survives a relaunch', async ({ page }) => {
  await enterQpcrPlate(page);
  await auditScreen(page, 'mix-result');
  await reopenTool(page, 'masterMix', '96 reactions · 1.9 mL of mix');
  await expect(getTotals(page)).toHaveText(['1.06 mL', '84.5 µL', '84.5 µL']);
  await expectResults(page, {
    waterVolumePerReaction: '6.4 µL',
    'volumePerReaction-0': '10 µL',
    mixVolumePerWell: '18 µL',
    templateVolume: '2 µL',
  });
});

test('asks before a starting mix replaces edited components', async ({ page }) => {
  await enterQpcrPlate(page);
  await fillFields(page, { 'finalConcentration-1': '300 nM', reactionCount: '1' });
  await pressButton(page, 'Standard PCR');
  await auditScreen(page, 'mix-replace');
  await pressButton(page, 'Replace');
  await expect(getTotals(page)).toHaveCount(5);
  await expect(page.getByText('Below minimum')).toHaveCount(1);
  await auditScreen(page, 'mix-below-minimum');
});

test('adds, names, removes and restores a component', async ({ page }) => {
  await enterQpcrPlate(page);
  await pressButton(page, 'Add component');
  await expectResults(page, { waterVolume: '676 µL' });
  await pressKeys(page, '5', 'µM');
  await expect(page.getByTestId('result-waterVolume')).toBeHidden();
  await pressKeys(page, ...'.25');
  await expectResults(page, { 'totalVolume-3': '106 µL' });

  await page.getByTestId('input-componentName-3').click();
  await expect(page.getByTestId('key-Done')).toBeHidden();
  await page.keyboard.type('GAPDH hydrolysis probe, FAM-MGB, lot 2207 (aliquot)');
  await expect(page.getByText('GAPDH hydrolysis probe, FAM-MGB, lot 220', { exact: true })).toBeVisible();
  await auditScreen(page, 'mix-components');

  await pressButton(page, 'Remove component 1');
  await expect(getTotals(page)).toHaveText(['84.5 µL', '84.5 µL', '106 µL']);
  await pressButton(page, 'Undo');
  await expect(getTotals(page)).toHaveText(['1.06 mL', '84.5 µL', '84.5 µL', '106 µL']);
});

test('reports impossible components without moving the focused field', async ({ page }) => {
  await enterQpcrPlate(page);
  const input = page.getByTestId('input-finalConcentration-1');
  await input.click();
  await expect(input).toBeInViewport({ ratio: 1 });
  const { y: expectedTop } = await input.boundingBox();
  for (const [text, expectedMessage] of [
    ['', 'Enter the final concentration for Forward primer'],
    ['20 µM', 'Final exceeds stock'],
    ['1x', 'Stock is in µM and final in ×'],
    ['5 µM', 'Components exceed reaction volume'],
  ]) {
    await input.fill(text);
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page.getByTestId('result-waterVolume')).toBeHidden();
    expect((await input.boundingBox()).y, text).toBe(expectedTop);
  }
  await auditScreen(page, 'mix-exceeded');
  await input.fill('1x');
  await auditScreen(page, 'mix-mismatch');
});

test('names the allowed range after blur', async ({ page }) => {
  await enterQpcrPlate(page);
  for (const text of ['0', '2.5', '385'])
    await expectRangeError(page, 'reactionCount', text, 'from 1 to 384');
  await expectRangeError(page, 'extraPct', '51', '0 to 50%');
});

test('takes at most 30 components, which stay editable and current as they scroll into view', async ({
  page,
}) => {
  const addButton = page.getByLabel('Add component');
  for (let rowCount = 1; rowCount < 30; rowCount += 1) await addButton.click();
  await expect(page.getByTestId('input-stockConcentration-29')).toBeFocused();
  await expect(addButton).toBeDisabled();
  await fillFields(page, { 'stockConcentration-29': '10', 'finalConcentration-29': '1' });
  await fillFields(page, { reactionCount: '10', reactionVolume: '20' });
  await expectResults(page, { 'totalVolume-29': '22 µL' });
  await expect(page.getByTestId('input-stockConcentration-29')).toHaveCount(0);
  await addButton.scrollIntoViewIfNeeded();
  await expect(page.getByTestId('input-stockConcentration-29')).toHaveValue('10');
  await page.getByTestId('input-finalConcentration-5').click();
  await pressKeys(page, ...Array(15).fill('Next'));
  await expect(page.getByTestId('input-stockConcentration-13')).toBeFocused();
  await expect(page.getByTestId('input-stockConcentration-13')).toBeInViewport({ ratio: 1 });
});

for (const textScale of [1, 2]) {
  test(`the below-minimum flag keeps the table's height at text scale ${textScale}`, async ({ page }) => {
    await pressButton(page, 'Standard PCR');
    await fillFields(page, { 'componentName-4': 'Hot-start high-fidelity polymerase', reactionCount: '10' });
    await setTextScale(page, textScale);
    await expect(page.getByText('Start from')).toHaveCount(textScale === 1 ? 1 : 0);
    const table = page.getByRole('heading', { name: 'Mix in one tube' }).locator('../..');
    const { height: expectedHeight } = await table.boundingBox();
    await fillFields(page, { reactionCount: '1' });
    await expect(page.getByText('Below minimum')).toHaveCount(1);
    expect((await table.boundingBox()).height).toBe(expectedHeight);
  });
}
