import { expectResults, openTool, tapWithBounce } from './support/actions';
import { tapButton, tapKeys } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

test('a bounced unit key leaves the following field and its unit alone', async ({ page }) => {
  await openTool(page, 'dilution');
  await tapKeys(page, ...'10');
  await tapWithBounce(page.getByTestId('key-mM'));
  await tapKeys(page, ...'50', 'Next', '1');
  await expectResults(page, { v1: '5 µL' });
});

test('a bounced tap that opens or closes the keypad presses nothing else', async ({ page }) => {
  await openTool(page, 'dilution');
  await tapKeys(page, ...'10', 'mM', '1', 'mM', '1');
  await tapWithBounce(page.getByTestId('key-Done'));
  await expect(page.getByTestId('tab-calculate')).toHaveAttribute('aria-selected', 'true');
  await tapWithBounce(page.getByTestId('input-minimumVolume'));
  await expect(page.getByTestId('input-minimumVolume')).toHaveValue('0.5');
  await tapKeys(page, '2');
  await expect(page.getByTestId('input-minimumVolume')).toHaveValue('2');
});

test('a bounced Remove removes one component', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openTool(page, 'masterMix');
  await tapButton(page, 'Standard PCR');
  await tapKeys(page, ...'10', 'Done');
  await tapWithBounce(page.getByRole('button', { name: 'Remove component 2' }));
  await expect(page.getByTestId(/^result-totalVolume-\d/)).toHaveText([
    '27.5 µL',
    '13.8 µL',
    '13.8 µL',
    '1.38 µL',
  ]);
});

test('a bounced Save stays on the count', async ({ page }) => {
  await openTool(page, 'cellCount');
  await tapButton(page, /^Live/);
  await tapWithBounce(page.getByRole('button', { name: 'Save', exact: true }));
  await expect(page.getByRole('button', { name: 'Seed cells' })).toBeVisible();
});
