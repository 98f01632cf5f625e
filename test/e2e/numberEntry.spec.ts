import { expectResults, fillFields, openTool, pressButton, pressKeys } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openTool(page, 'dilution'));

test('names the cause of invalid text only after blur', async ({ page }) => {
  await fillFields(page, { c2: '1 mM', v2: '1 mL', c1: '1.2.3' });
  await expect(page.getByTestId('result-v1')).toBeHidden();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressKeys(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('Not a number');
  await auditScreen(page, 'field-invalid');
});

test('gives no result for 1,000 until a reading is chosen', async ({ page }) => {
  await fillFields(page, { c1: '10 mM', c2: '1 mM', v2: '1,000 uL' });
  await expect(page.getByTestId('result-v1')).toBeHidden();
  await auditScreen(page, 'field-ambiguous');
  await pressButton(page, '1000');
  await expectResults(page, { v1: '100 µL' });
});

test('focusing a filled field selects its text', async ({ page }) => {
  await pressKeys(page, '1', '2', '3', 'mM');
  await page.getByTestId('input-c1').click();
  await pressKeys(page, '4', '5');
  await expect(page.getByTestId('input-c1')).toHaveValue('45');
});

test('a key inserts at the caret that a hardware keyboard moved', async ({ page }) => {
  await page.keyboard.type('15');
  await page.keyboard.press('ArrowLeft');
  await pressKeys(page, '2', '.');
  await page.keyboard.type('7');
  await expect(page.getByTestId('input-c1')).toHaveValue('12.75');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('input-c2')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('key-Done')).toBeHidden();
});

test('enters a negative exponent on the keypad', async ({ page }) => {
  await pressKeys(page, '1', 'M', '2', '×10ⁿ', '±n', '3', 'M', '1', 'mL');
  await expect(page.getByTestId('input-c2')).toHaveValue('2×10⁻³');
  await expectResults(page, { v1: '2 µL' });
});

test('fields stay in position as the result changes state', async ({ page }) => {
  await fillFields(page, { c1: '1 M', v2: '100 µL', c2: '' });
  const getFieldTop = async () => (await page.getByTestId('input-c2').boundingBox()).y;
  const expectedTop = await getFieldTop();
  for (const c2 of ['100 mM', '2 M', '1 µM', '10 nM', '1 pM', '1 mg/mL']) {
    await fillFields(page, { c2 });
    expect(await getFieldTop(), c2).toBe(expectedTop);
  }
});

test('keeps the result and the focused field in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await pressKeys(page, '1', '0', 'mM', '1', 'mM', '1');
  await expect(page.getByTestId('input-v2')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('result-v1')).toBeInViewport({ ratio: 1 });
});

test.describe('on a touch screen with a decimal comma', () => {
  test.use({ locale: 'de-DE', hasTouch: true });

  test('the keypad comma is a decimal separator, and a pasted 1.000 is ambiguous', async ({ page }) => {
    for (const label of ['1', '0', 'mM', '1', ',', '0', '0', '0', 'mM', '1', 'mL'])
      await page.getByTestId(`key-${label}`).tap();
    await expectResults(page, { v1: '100 µL' });
    await page.getByTestId('input-v2').tap();
    await page.getByTestId('key-2').tap();
    await expectResults(page, { v1: '200 µL' });
    await fillFields(page, { v2: '1.000' });
    await expect(page.getByText('Choose what 1.000 means')).toBeVisible();
  });
});
