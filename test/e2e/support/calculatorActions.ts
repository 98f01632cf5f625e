import { expect } from '@playwright/test';

import { pressKeys } from './actions';

/** Relaunches the app, checks the hub row of `tool`, and opens it. */
export async function reopenTool(page, tool, expectedSummary) {
  await page.reload();
  await expect(page.getByTestId(`tool-${tool}`)).toContainText(expectedSummary);
  await page.getByTestId(`tool-${tool}`).click();
}

/** Checks that `text` blanks every result, is kept as typed, and is reported only after blur. Restores the field. */
export async function expectRangeError(page, name, text, expectedMessage) {
  const input = page.getByTestId(`input-${name}`);
  const validText = await input.inputValue();
  await input.fill(text);
  await expect(page.getByTestId(/^result-/)).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressKeys(page, 'Done');
  await expect(page.getByRole('alert')).toContainText(expectedMessage);
  await expect(input).toHaveValue(text);
  await input.fill(validText);
}

/** Taps keypad keys by label. Requires `hasTouch`. */
export async function tapKeys(page, ...labels) {
  for (const label of labels) await page.getByTestId(`key-${label}`).tap();
}

export async function tapButton(page, name) {
  await page.getByRole('button', { name, exact: true }).tap();
}
