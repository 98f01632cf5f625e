import { expectCopiedResult, expectResults, fillFields, openTool, pressKeys } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expectRangeError, reopenTool } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

const SODIUM_CHLORIDE = { concentration: '0.5 M', volume: '100 mL', molarMass: '58.44' };

test.beforeEach(({ page }) => openTool(page, 'solution'));

test('Acceptance 5: Solution recipe', async ({ page }) => {
  await pressKeys(page, ...'.5', 'M', ...'100', 'mL', ...'58.44', 'g/mol');
  await expectResults(page, { mass: '2.92 g' });
  await expect(page.getByText('Dissolve 2.92 g in up to 80 mL')).toBeVisible();
  await expect(page.getByText('Bring to 100 mL')).toBeVisible();
  await auditScreen(page, 'solution-result');
});

test('Acceptance 7: Copy a result', async ({ page }) => {
  await fillFields(page, SODIUM_CHLORIDE);
  await expectCopiedResult(page, 'mass', '2.92');
});

test('% w/v needs no molar mass, and each mode keeps its concentration over a relaunch', async ({ page }) => {
  await fillFields(page, SODIUM_CHLORIDE);
  await page.getByTestId('option-mode-percentWv').click();
  await expect(page.getByTestId('input-molarMass')).toBeHidden();
  await pressKeys(page, ...'.9');
  await expectResults(page, { mass: '900 mg' });
  await auditScreen(page, 'solution-percent');
  await reopenTool(page, 'solution', '900 mg · 100 mL at 0.9% w/v');
  await page.getByTestId('option-mode-molarity').click();
  await expectResults(page, { mass: '2.92 g' });
});

test('suggests a stronger stock under 1 mg', async ({ page }) => {
  await fillFields(page, { ...SODIUM_CHLORIDE, concentration: '100 µM', volume: '10 mL' });
  await pressKeys(page, 'Done');
  await expectResults(page, { mass: '0.0584 mg' });
  await expect(page.getByText('5.84 mg in the same volume makes 10 mM')).toBeVisible();
  await auditScreen(page, 'solution-small-mass');
});

test('refuses a molar mass of zero', async ({ page }) => {
  await fillFields(page, SODIUM_CHLORIDE);
  await expectRangeError(page, 'molarMass', '0', 'above zero');
});
