import { expectCopiedResult, expectResults, fillFields, openTool, pressKeys } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expectRangeError, reopenTool } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

const SERIES = { startConcentration: '100 µM', fold: '10', finalVolume: '900 µL', tubeCount: '3' };

test.beforeEach(({ page }) => openTool(page, 'serialDilution'));

test('shows the stock and a row for each tube, also while the keypad is open', async ({ page }) => {
  await auditScreen(page, 'serial-empty');
  await pressKeys(page, '1', '0', '0', 'µM', '1', '0', '×', '9', '0', '0', 'µL', '3');
  await expectResults(page, {
    transferVolume: '100 µL',
    diluentVolume: '900 µL',
    stockConcentration: '100 µM',
  });
  await expect(page.getByTestId(/result-concentration-\d/)).toHaveText(['10 µM', '1 µM', '100 nM']);
  await expectResults(page, { 'transferVolume-2': '100 µL', 'diluentVolume-2': '900 µL' });
  await expect(page.getByText('The last tube ends with 100 µL extra')).toBeVisible();
  await pressKeys(page, 'Done');
  await auditScreen(page, 'serial-result');
});

test('Acceptance 7: Copy a result', async ({ page }) => {
  await fillFields(page, SERIES);
  await expectCopiedResult(page, 'diluentVolume', '900');
  await expectCopiedResult(page, 'concentration-0', '10');
  await expectCopiedResult(page, 'transferVolume-1', '100');
});

test('shows true values for 24 tubes at 1000-fold, and flags the small transfer', async ({ page }) => {
  await fillFields(page, {
    startConcentration: '1 M',
    fold: '1:1000',
    finalVolume: '100 µL',
    tubeCount: '24',
  });
  await pressKeys(page, 'Done');
  await expectResults(page, { 'concentration-3': '1 pM', 'concentration-23': '1.00 × 10⁻⁶⁰ pM' });
  await expect(page.getByText('The transfer is below your 0.5 µL minimum')).toBeVisible();
  await expectCopiedResult(page, 'concentration-23', '1.00e-60');
  await auditScreen(page, 'serial-24-tubes');
  await fillFields(page, { startConcentration: '2 M' });
  await expectResults(page, { 'concentration-23': '2.00 × 10⁻⁶⁰ pM' });
});

test('names the allowed range after blur', async ({ page }) => {
  await fillFields(page, SERIES);
  for (const text of ['0', '25', '2.5']) await expectRangeError(page, 'tubeCount', text, 'from 1 to 24');
  await expectRangeError(page, 'fold', '1', 'greater than 1');
});

test('keeps its inputs over a relaunch', async ({ page }) => {
  await fillFields(page, SERIES);
  await reopenTool(page, 'serialDilution', '3 tubes · 10 µM to 100 nM');
  await expectResults(page, { transferVolume: '100 µL', 'concentration-2': '100 nM' });
});
