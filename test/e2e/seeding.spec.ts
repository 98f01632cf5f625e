import { expectCopiedResult, expectResults, fillFields, openTool, pressKeys } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expectRangeError, reopenTool } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

const CELLS = { cellsPerWell: '5000', cellsPerMl: '1e6' };

test.beforeEach(({ page }) => openTool(page, 'seeding'));

test('seeds a 6-well plate, and keeps its inputs over a relaunch', async ({ page }) => {
  await auditScreen(page, 'seeding-empty');
  await page.getByTestId('option-plate-6').click();
  await pressKeys(page, '2', '×10ⁿ', '5', 'cells/well', '×10ⁿ', '6', 'cells/mL');
  await expect(page.getByText('1 full plate')).toBeVisible();
  await auditScreen(page, 'seeding-result');
  await reopenTool(page, 'seeding', '1.32 mL cells + 11.9 mL medium');
  await expectResults(page, { suspensionVolume: '1.32 mL', mediumVolume: '11.9 mL' });
});

test('Acceptance 7: Copy a result', async ({ page }) => {
  await fillFields(page, CELLS);
  await expectCopiedResult(page, 'suspensionVolume', '528');
  await expectCopiedResult(page, 'mediumVolume', '10');
});

test('seeds several plates and a part plate by area', async ({ page }) => {
  await page.getByTestId('option-density-cellsPerCm2').click();
  await fillFields(page, { cellsPerCm2: '25000', cellsPerMl: '1e6', wellCount: '250' });
  await pressKeys(page, 'Done');
  await expectResults(page, { suspensionVolume: '2.2 mL', mediumVolume: '25.3 mL' });
  await expect(page.getByText('2 full plates')).toBeVisible();
  await expect(page.getByText('58 of 96 wells')).toBeVisible();
  await auditScreen(page, 'seeding-plates');
});

test('a custom format asks for its wells and volume', async ({ page }) => {
  await fillFields(page, CELLS);
  await page.getByTestId('option-plate-custom').click();
  await pressKeys(page, '8', 'Next', ...'300', 'µL');
  await expectResults(page, { suspensionVolume: '44 µL', mediumVolume: '2.6 mL' });
  await auditScreen(page, 'seeding-custom');
});

test('gives the lowest concentration that works', async ({ page }) => {
  await fillFields(page, { cellsPerWell: '10000', volumePerWell: '30 µL', cellsPerMl: '1e5' });
  await expect(page.getByText('Cells too dilute')).toBeVisible();
  await expect(page.getByText('at least 3.34 × 10⁵ cells/mL')).toBeVisible();
  await expect(page.getByTestId(/^result-/)).toHaveCount(0);
  await auditScreen(page, 'seeding-too-dilute');
});

test('names the allowed range after blur', async ({ page }) => {
  await fillFields(page, CELLS);
  await expectRangeError(page, 'wellCount', '2.5', 'whole number from 1');
  await expectRangeError(page, 'extraPct', '51', '0 to 50%');
});
