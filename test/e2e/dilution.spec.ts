import {
  expectCopiedResult,
  expectResults,
  fillFields,
  openTool,
  pressButton,
  pressKeys,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openTool(page, 'dilution'));

test('Acceptance 1: Plain dilution', async ({ page }) => {
  await pressKeys(page, '1', '0', 'mM', '1', 'mM', '1', 'mL');
  await expectResults(page, { v1: '100 µL', diluentVolume: '900 µL' });
  await expect(page.getByTestId('key-Done')).toBeHidden();
});

test('Acceptance 2: Intermediate plan', async ({ page }) => {
  await pressKeys(page, '1', 'M', '1', 'µM', '1', '0', '0', 'µL');
  await expect(page.getByText('Dilute in 3 steps')).toBeVisible();
  await expectResults(page, { v1: '0.1 nL' });
  await expect(page.getByTestId(/result-plan-\d-transferVolume/)).toHaveText(['2 µL', '2 µL', '0.5 µL']);
  await expect(page.getByTestId(/result-plan-\d-diluentVolume/)).toHaveText(['198 µL', '98 µL', '99.5 µL']);
  await expect(page.getByTestId(/result-plan-\d-concentration/)).toHaveText(['10 mM', '200 µM', '1 µM']);
});

test('Acceptance 3: Impossible dilution', async ({ page }) => {
  await pressKeys(page, '1', 'mM', '2', 'mM');
  await expect(page.getByText('Target exceeds stock')).toBeVisible();
  await pressKeys(page, '1', 'mL');
  await expect(page.getByText('Target exceeds stock')).toBeVisible();
  await expect(page.getByTestId(/^result-/)).toHaveCount(0);
});

test('Acceptance 7: Copy a result', async ({ page }) => {
  await fillFields(page, { c1: '10 mM', c2: '1 mM', v2: '1 mL' });
  await expectCopiedResult(page, 'v1', '100');
  await expectCopiedResult(page, 'diluentVolume', '900');
});

test('solves for each unknown and keeps what was typed', async ({ page }) => {
  await fillFields(page, { c1: '10 mM', c2: '1 mM', v2: '1 mL' });
  await page.getByTestId('option-solveFor-c2').click();
  await pressKeys(page, '5', '0', 'µL');
  await expectResults(page, { c2: '500 µM', diluentVolume: '950 µL' });
  await page.getByTestId('option-solveFor-c1').click();
  await expectResults(page, { c1: '20 mM' });
  await page.getByTestId('option-solveFor-v2').click();
  await expectResults(page, { v2: '500 µL' });
});

test('a ratio hides the target and states its meaning', async ({ page }) => {
  await page.getByTestId('option-mode-fold').click();
  await pressKeys(page, '2', '0', '0', '0', '1:n', '1', '0', 'mL');
  await expectResults(page, { v1: '5 µL' });
  await expect(page.getByTestId('input-c2')).toBeHidden();
  await expect(page.getByText('1:2000 is 1 part in 2000 in total')).toBeVisible();
  await expect(page.getByText('bring to')).toBeVisible();
  await auditScreen(page, 'dilution-ratio');
});

test('asks for the molar mass to convert, and shows the conversion', async ({ page }) => {
  await pressButton(page, 'Stock unit: mM');
  await auditScreen(page, 'dilution-unit-picker');
  await page.getByRole('radio', { name: 'mg/mL' }).click();
  await pressKeys(page, '1', '0', 'mg/mL', '5', 'µM', '1', 'mL');
  await expect(page.getByTestId('input-molarMass')).toBeFocused();
  await pressKeys(page, '6', '6', '.', '5', 'kDa');
  await expectResults(page, { v1: '33.3 µL' });
  await expect(page.getByText('Stock: 10 mg/mL = 150 µM')).toBeVisible();
  await pressButton(page, 'Show working');
  await expect(page.getByText('C₁ = 10 g/L ÷ 66500 g/mol = 150.376 µM')).toBeVisible();
  await auditScreen(page, 'dilution-working');
});

test('offers a final volume that works', async ({ page }) => {
  await fillFields(page, { c1: '1 M', c2: '1 pM', v2: '100 µL' });
  await expect(page.getByText('Increase final volume')).toBeVisible();
  await auditScreen(page, 'dilution-error');
  await page.getByRole('button', { name: /Use 500\smL/ }).click();
  await expect(page.getByText('Dilute in 4 steps')).toBeVisible();
  await auditScreen(page, 'dilution-plan-collapsed');
});

test('restores inputs, units, mode and unknown after a relaunch', async ({ page }) => {
  await page.getByTestId('option-mode-mass').click();
  await page.getByTestId('option-solveFor-v2').click();
  await pressKeys(page, '5', '0', 'ng/µL', '2', 'µL', '1', '0', '0', 'ng/mL');
  await expectResults(page, { v2: '1 mL' });
  await page.reload();
  await expect(page.getByTestId('tool-dilution')).toContainText('50 ng/µL → 100 ng/mL · 2 µL');
  await auditScreen(page, 'hub');
  await page.getByTestId('tool-dilution').click();
  await expectResults(page, { v2: '1 mL' });
  await expect(page.getByTestId('option-mode-mass')).toBeChecked();
});

test('Reset clears the inputs, and Undo restores them', async ({ page }) => {
  await fillFields(page, { c1: '10 mM', c2: '1 mM', v2: '1 mL', minimumVolume: '2' });
  await pressButton(page, 'Reset');
  await expect(page.getByText('Enter a stock concentration')).toBeVisible();
  await expect(page.getByTestId('input-minimumVolume')).toHaveValue('0.5');
  await pressButton(page, 'Undo');
  await expectResults(page, { v1: '100 µL' });
});

test('holds its layout when empty, with a result and with a plan', async ({ page }) => {
  await auditScreen(page, 'dilution-empty');
  await pressKeys(page, '1', '0', 'mM', '1', 'mM', '1');
  await auditScreen(page, 'dilution-typing');
  await fillFields(page, { c1: '1 M', c2: '1 µM', v2: '100 µL' });
  await pressKeys(page, 'Done');
  await auditScreen(page, 'dilution-plan');
});
