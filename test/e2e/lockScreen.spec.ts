import { pressButton, readCollection } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectStep, LONGEST_PROTOCOL, startRun } from './support/protocols';

// The dev panel needs a wide window.
test.use({ viewport: { width: 1280, height: 900 } });

const STATE_KEY = 'dev.lockScreen.state';

const getLockScreen = (page) => page.getByRole('region', { name: 'Lock screen' });
const pressOnLockScreen = (page, label) => pressButton(page, `${label} on the lock screen`);
const readRun = async (page) => (await readCollection(page, 'runs')).at(-1);
const readQueue = (page) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key)).state.events, STATE_KEY);

async function saveScreenshot(page, stateName) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${stateName}.png` });
}

async function startRunOnSecondStep(page) {
  await startRun(page);
  await pressButton(page, 'Next');
  await expect(getLockScreen(page)).toContainText('Step 2 of 9');
}

async function resumeRun(page) {
  await page.getByTestId('tab-protocols').click();
  await page.getByRole('button', { name: 'Resume' }).click();
}

async function startQuickTimer(page, name) {
  await page.getByRole('button', { name: 'Quick timer' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function relaunchWithQueue(page, events) {
  await page.evaluate(
    ([key, events]) => {
      const file = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ ...file, state: { ...file.state, events } }));
    },
    [STATE_KEY, events],
  );
  await page.reload();
  await resumeRun(page);
}

/** Waits until the queue is empty, then checks the app, the lock screen and the stored step log. */
async function expectLoggedSteps(page, stepIndexes) {
  const stepNumber = stepIndexes.at(-1) + 1;
  await expect.poll(() => readQueue(page)).toEqual([]);
  await expectStep(page, stepNumber);
  await expect(getLockScreen(page)).toContainText(`Step ${stepNumber} of`);
  expect((await readRun(page)).stepLog.map(({ index }) => index)).toEqual(stepIndexes);
}

test('Acceptance 10: Several timers in a run', async ({ page }) => {
  const lockScreenTimers = getLockScreen(page).getByTestId('lock-screen-timer');
  await startRun(page);
  for (let count = 0; count < 3; count += 1) await pressButton(page, 'Next');
  await pressButton(page, 'Start timer');
  await expect(lockScreenTimers).toHaveText([/^Block/]);

  await startQuickTimer(page, 'Spin');
  await expect(page.getByRole('group', { name: 'Running timers' })).toContainText(/Spin.*Block/);
  await expect(lockScreenTimers).toHaveText([/^Spin0:\d\d$/, /^Block59:\d\d$/]);

  await startQuickTimer(page, 'Wash');
  await expect(lockScreenTimers).toHaveText([/^Spin/, /^Wash/, /^Block/]);
  await saveScreenshot(page, 'lock-screen-run');
});

test('Acceptance 11: Lock-screen Next', async ({ page }) => {
  await startRunOnSecondStep(page);
  await pressOnLockScreen(page, 'Next');
  await expectLoggedSteps(page, [0, 1, 2]);
  await pressOnLockScreen(page, 'Back');
  await expectLoggedSteps(page, [0, 1, 2, 1]);
});

test('Acceptance 11: Lock-screen Next, with the app killed', async ({ page }) => {
  await startRunOnSecondStep(page);
  await pressButton(page, 'Kill app');
  await pressOnLockScreen(page, 'Next');
  await expect(getLockScreen(page)).toContainText('Step 3 of 9');
  expect((await readRun(page)).currentStep).toBe(1);
  const [{ timestamp }] = await readQueue(page);
  await saveScreenshot(page, 'lock-screen-killed');

  await pressButton(page, 'Open app');
  await pressButton(page, 'Continue step 3');
  await expectLoggedSteps(page, [0, 1, 2]);
  expect(Date.parse((await readRun(page)).stepLog[2].enteredAt)).toBe(timestamp);
});

test('Acceptance 11: Lock-screen Next, with events delivered twice', async ({ page }) => {
  await startRunOnSecondStep(page);
  await pressButton(page, 'Kill app');
  await pressOnLockScreen(page, 'Next');
  await pressOnLockScreen(page, 'Next');
  const events = await readQueue(page);

  await relaunchWithQueue(page, [...events, ...events]);
  await expectLoggedSteps(page, [0, 1, 2, 3]);
  await relaunchWithQueue(page, events);
  await expectLoggedSteps(page, [0, 1, 2, 3]);
});

test('Acceptance 11: Lock-screen Next, with events from an earlier run', async ({ page }) => {
  await startRunOnSecondStep(page);
  await pressButton(page, 'Kill app');
  await pressOnLockScreen(page, 'Next');
  const [event] = await readQueue(page);
  const earlierEvent = { ...event, runId: 'earlier-run', stepIndex: 7 };

  await relaunchWithQueue(page, [{ ...earlierEvent, id: 'first' }, event, { ...earlierEvent, id: 'last' }]);
  await expectLoggedSteps(page, [0, 1, 2]);
});

test('the voice command advances the run, and only the app finishes it', async ({ page }) => {
  const reply = page.getByTestId('voice-reply');
  await startRun(page, LONGEST_PROTOCOL);
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Voice command');
  await expect(reply).toContainText('Step 2. Resuspend the pellet in 1.5 millilitres');
  await pressButton(page, 'Start timer');
  await saveScreenshot(page, 'lock-screen-longest');

  await pressButton(page, 'Voice command');
  await pressButton(page, 'Voice command');
  await expect(reply).toContainText('This is the last step');
  await expect(getLockScreen(page)).toContainText('Last step. Finish in the app.');
  await expectLoggedSteps(page, [0, 1, 2]);

  await pressButton(page, 'Finish');
  await expect(getLockScreen(page)).not.toContainText('Step 3 of 3');
  await pressButton(page, 'Voice command');
  await expect(reply).toContainText('No protocol running');
});

test('a quick timer shows without a run until it ends', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await page.getByTestId('tab-timers').click();
  await page.getByRole('button', { name: /^Wash \d/ }).click();
  await page.getByRole('button', { name: /^Spin \d/ }).click();
  await expect(page.getByTestId('lock-screen-timer')).toHaveText([/^Spin/, /^Wash/]);
  await saveScreenshot(page, 'lock-screen-timers');

  await pressButton(page, 'Kill app');
  await page.clock.fastForward(61_000);
  await expect(page.getByTestId('lock-screen-timer')).toHaveText([/^Wash/]);
});
