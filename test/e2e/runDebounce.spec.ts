import { pressButton, seedCollection, tapWithBounce } from './support/actions';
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

test('a bounced tap in a timer sheet acts once and does not reach the run', async ({ page }) => {
  await startRun(page);
  const chips = page.getByRole('group', { name: 'Running timers' }).getByRole('button', { name: 'Block' });
  const sheet = page.getByRole('dialog');
  await pressButton(page, 'Quick timer');
  await tapWithBounce(sheet.getByRole('button', { name: 'Block' }));
  await expect(chips).toHaveCount(1);
  await chips.tap();
  await tapWithBounce(getButton(sheet, 'Cancel'));
  await expectStep(page, 1);
  await expect(chips).toHaveCount(0);
});
