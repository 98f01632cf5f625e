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

/** Records the `meniscus:<name>` events of the dev entry's stand-ins. Returns a function that reads their details. */
export async function recordDeviceEvents(page, name) {
  const details = await page.evaluateHandle((type) => {
    const recordedDetails = [];
    window.addEventListener(type, (event) => recordedDetails.push(event.detail));
    return recordedDetails;
  }, `meniscus:${name}`);
  return () => details.jsonValue();
}

/** Stores the records of a collection before the first launch. A later reload keeps what the app has stored since. */
export async function seedCollection(page, name, records) {
  await page.addInitScript(
    ([key, value]) => {
      if (!sessionStorage.getItem(key)) localStorage.setItem(key, value);
      sessionStorage.setItem(key, 'seeded');
    },
    [`meniscus.${name}`, JSON.stringify({ version: 1, records })],
  );
}

export function readCollection(page, name) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.records ?? [], `meniscus.${name}`);
}

/** Touches `control` twice, 100 ms and 4 pt apart. Requires `hasTouch` and an installed clock. */
export async function tapWithBounce(control) {
  const page = control.page();
  await control.hover();
  await expect(control).toBeEnabled();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  const { x, y, width, height } = await control.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await page.touchscreen.tap(x + width / 2 + 4, y + height / 2);
  await page.clock.runFor(500);
  await page.clock.resume();
}
