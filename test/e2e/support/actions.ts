import { expect } from '@playwright/test';

export async function openTool(page, tool) {
  await page.goto('/');
  await page.getByTestId(`tool-${tool}`).click();
}

/** Presses keypad keys by label. */
export async function pressKeys(page, ...labels) {
  for (const label of labels) await page.getByTestId(`key-${label}`).click();
}

/** Enters text by field name, as a paste does. */
export async function fillFields(page, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) await page.getByTestId(`input-${name}`).fill(text);
}

export async function pressButton(scope, name) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function expectResults(page, textsByName) {
  for (const [name, text] of Object.entries(textsByName))
    await expect(page.getByTestId(`result-${name}`)).toHaveText(text);
}

export async function expectCopiedResult(page, name, expectedText) {
  await page.getByTestId(`result-${name}`).click();
  await expect(page.getByText('Copied', { exact: true })).toBeVisible();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
}

export async function setTextScale(page, scale) {
  await page.evaluate(
    (percentage) => (document.documentElement.style.fontSize = `${percentage}%`),
    scale * 100,
  );
}
