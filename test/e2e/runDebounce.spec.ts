import { seedCollection } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectStep,
  getButton,
  openProtocols,
  startRun,
  STORED_SAMPLES,
  STORED_WESTERN_BLOT,
} from './support/protocols';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

/** Touches `control` twice, 100 ms and 4 pt apart. */
async function tapWithBounce(control) {
  const page = control.page();
  await control.hover();
  await expect(control).toBeEnabled();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const { x, y, width, height } = await control.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await page.touchscreen.tap(x + width / 2 + 4, y + height / 2);
  await page.clock.runFor(500);
  await page.clock.resume();
}

test('a bounced tap on Next or Back moves one step', async ({ page }) => {
  await startRun(page);
  await tapWithBounce(getButton(page, 'Next'));
  await tapWithBounce(getButton(page, 'Next'));
  await expectStep(page, 3);
  await tapWithBounce(getButton(page, 'Back'));
  await expectStep(page, 2);
});

test('a bounced tap on Finish does not reach the tab bar', async ({ page }) => {
  await startRun(page, { ...STORED_WESTERN_BLOT, steps: STORED_WESTERN_BLOT.steps.slice(0, 1) });
  await tapWithBounce(getButton(page, 'Finish'));
  await expect(getButton(page, 'Send to desktop')).toBeVisible();
});

test('a bounced tap leaves a sheet open, and pauses a timer without resuming it', async ({ page }) => {
  await startRun(page);
  await getButton(page, 'Start timer').tap();
  await tapWithBounce(page.getByRole('button', { name: 'Denature' }).first());
  await tapWithBounce(getButton(page, 'Pause'));
  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('a bounced tap that closes a dialog does not reach the row beneath it', async ({ page }) => {
  await seedCollection(page, 'protocols', STORED_SAMPLES);
  await openProtocols(page);
  await page.getByRole('button', { name: 'Western blot' }).click({ delay: 1000 });
  await tapWithBounce(getButton(page.getByRole('dialog'), 'Delete'));
  await expect(page.getByRole('button', { name: /\d steps/ })).toHaveCount(3);
});
