import { createRun, enterStep } from '@/lib/run/transitions';

import {
  pressButton,
  pressKeys,
  readCollection,
  recordDeviceEvents,
  seedCollection,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import {
  addNote,
  expectStep,
  exportRun,
  getButton,
  getVisibleText,
  LONGEST_PROTOCOL,
  openProtocols,
  startRun,
  STORED_WESTERN_BLOT,
} from './support/protocols';

const START_TIME = Date.parse('2027-01-07T13:20:00Z');
const { steps } = STORED_WESTERN_BLOT;

const getChipStrip = (page) => page.getByRole('group', { name: 'Running timers' });
const getStepFontSize = (page) =>
  page.getByTestId('step-text').evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

async function pressNext(page, pressCount = 1) {
  for (let count = 0; count < pressCount; count += 1) await pressButton(page, 'Next');
}

/** Gives the browser one voice that never finishes, and logs its calls in `window.speechCalls`. */
async function installVoice(page) {
  await page.addInitScript(() => {
    window.speechCalls = [];
    speechSynthesis.getVoices = () => [{ name: 'Test', lang: 'en-GB', voiceURI: 'test', localService: true }];
    speechSynthesis.speak = ({ text, rate }) => window.speechCalls.push({ text, rate });
    speechSynthesis.cancel = () => window.speechCalls.push('cancel');
  });
}

test('Acceptance 12: Finish and export', async ({ page }) => {
  await page.clock.install({ time: START_TIME });
  await startRun(page);
  await addNote(page, 'Lane 3 got only 15 µg');
  await pressNext(page);
  await addNote(page, 'Ran at 110 V\n<b>"slowly"</b>');
  await pressNext(page, 7);

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await pressButton(page, 'Finish');
  await expect(page.getByTestId('step-record-0')).toContainText('Lane 3 got only 15 µg');
  const { fileName, content } = await exportRun(page);

  expect(fileName).toBe('western-blot-2027-01-07-1420.json');
  expect(content).toMatchObject({
    format: 'meniscus.run',
    formatVersion: 1,
    timeZone: 'Europe/Berlin',
    protocol: { title: 'Western blot', steps },
    run: {
      state: 'finished',
      stepLog: steps.map(({ index }) => ({ index })),
      notes: [
        { stepIndex: 0, text: 'Lane 3 got only 15 µg' },
        { stepIndex: 1, text: 'Ran at 110 V\n<b>"slowly"</b>' },
      ],
    },
  });
  expect(requestUrls.filter((url) => url.startsWith('http'))).toEqual([]);
});

test('Acceptance 10: Several timers in a run (chip strip)', async ({ page }) => {
  await installVoice(page);
  await startRun(page);
  await pressNext(page, 3);
  await auditScreen(page, 'run');
  await getButton(page, 'Start timer').dblclick();
  await page.getByRole('button', { name: 'Quick timer' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Spin' }).click();
  await expect(getChipStrip(page).getByTestId('timer-remaining')).toHaveText([/^0:5\d$/, /^59:\d\d$/]);
  await expect(getChipStrip(page)).toContainText(/Spin.*Block/);
  await auditScreen(page, 'run-timers');
});

test('Back and Next stay within the steps, and the screen stays awake', async ({ page }) => {
  await startRun(page);
  await expect(page.getByTestId('tab-timers')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('step-text')).toHaveText(steps[0].text);
  await pressNext(page, 7);
  await getButton(page, 'Next').dblclick();
  await expectStep(page, 9);
  await expect(getButton(page, 'Finish')).toBeEnabled();
  await auditScreen(page, 'run-last-step');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('step-text')).toHaveText(steps[7].text);

  const readWakeEvents = await recordDeviceEvents(page, 'keepAwake');
  await pressButton(page, 'Leave run');
  await pressButton(page, 'Resume');
  await expectStep(page, 8);
  expect(await readWakeEvents()).toEqual([false, true]);
});

test('Start timer returns with its count once the timer is done or cancelled', async ({ page }) => {
  await page.clock.install({ time: START_TIME });
  await startRun(page);
  await pressButton(page, 'Start timer');
  await page.getByRole('button', { name: 'Denature' }).last().click();
  await pressButton(page, 'Cancel');
  await expect(getButton(page, 'Start timer')).toContainText('Started once');

  await pressButton(page, 'Start timer');
  await expect(getButton(page, 'Start timer')).toBeHidden();
  await page.clock.fastForward('05:01');
  await expect(getButton(page, 'Start timer')).toContainText('Started 2 times');

  await openProtocols(page);
  await pressButton(page, 'Resume');
  await auditScreen(page, 'run-timer-done');
  await getChipStrip(page).getByRole('button', { name: 'Denature' }).click();
  await pressButton(page.getByRole('dialog'), 'Dismiss');
  await expect(getButton(page, 'Start timer')).toContainText('Started 2 times');
});

test('a kill keeps the step, the notes and a half-typed note on its own step', async ({ page }) => {
  await startRun(page);
  await addNote(page, 'Heat block read 93 °C');
  await expect(getVisibleText(page, '1 note')).toBeVisible();
  await pressButton(page, 'Note');
  await page.getByRole('textbox').pressSequentially('Tube 4 popped');
  await auditScreen(page, 'run-note');
  await pressButton(page, 'Close');
  await auditScreen(page, 'run-with-notes');
  await pressNext(page, 2);

  await openProtocols(page);
  await pressButton(page, 'Resume');
  await expectStep(page, 3);
  await expect(page.getByText('Unsaved note')).toBeVisible();
  await pressButton(page, 'Note');
  await expect(page.getByRole('dialog', { name: 'Note on step 1' }).getByRole('textbox')).toHaveValue(
    'Tube 4 popped',
  );
  await getButton(page, 'Save').dblclick();
  await expectStep(page, 3);
  expect((await readCollection(page, 'runs'))[0].notes).toMatchObject([
    { stepIndex: 0, text: 'Heat block read 93 °C' },
    { stepIndex: 0, text: 'Tube 4 popped' },
  ]);
});

test('a saved note is corrected during the run, beside a half-typed one', async ({ page }) => {
  await startRun(page);
  await addNote(page, 'Added tea BST');
  const [originalNote] = (await readCollection(page, 'runs'))[0].notes;
  await pressButton(page, 'Note');
  await page.getByRole('textbox').fill('Tube 4');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox').fill('Added TBST');
  await auditScreen(page, 'run-note-edit');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Added TBST')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Tube 4');
  expect((await readCollection(page, 'runs'))[0].notes).toEqual([{ ...originalNote, text: 'Added TBST' }]);
});

test('three timers, one of them typed during the run, are in view beside Quick timer', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startRun(page);
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Quick timer');
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await pressButton(page, 'Quick timer');
  await auditScreen(page, 'run-quick-timers');
  await pressButton(page, 'New');
  await pressKeys(page, '7');
  await pressButton(page, 'Start');
  const countdowns = getChipStrip(page).getByTestId('timer-remaining');
  await expect(countdowns).toHaveText([/^4:/, /^6:/, /^59:/]);
  await auditScreen(page, 'run-three-timers');
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(countdowns.last()).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Quick timer')).toBeInViewport({ ratio: 1 });
});

test('the step list jumps to a step, and an abandoned run exports its unsaved note', async ({ page }) => {
  await startRun(page);
  await pressButton(page, 'All steps');
  await page.getByRole('button', { name: 'Add primary antibody' }).click();
  await expectStep(page, 5);
  await expect(getButton(page, 'Start timer')).toBeHidden();
  await pressButton(page, 'Note');
  await page.getByRole('textbox').fill('Membrane tore');
  await pressButton(page, 'Close');

  await pressButton(page, 'All steps');
  await expect(page.getByText('Current step')).toBeInViewport();
  await auditScreen(page, 'run-steps');
  await pressButton(page, 'Abandon run');
  await pressButton(page, 'Abandon');
  await expect(page.getByTestId('step-record-1')).toContainText('Not visited');
  await auditScreen(page, 'run-summary-abandoned');
  expect((await exportRun(page)).content.run).toMatchObject({
    state: 'abandoned',
    notes: [{ stepIndex: 4, text: 'Membrane tore' }],
  });
});

test('Read aloud speaks units in words and stops on a step change', async ({ page }) => {
  const getLastCall = () => page.evaluate(() => window.speechCalls.at(-1));
  await installVoice(page);
  await startRun(page);
  await pressButton(page, 'Read aloud');
  await expect.poll(getLastCall).toEqual({
    text: 'Mix 20 micrograms of each lysate with 4 X sample buffer and heat at 95 degrees Celsius for 5 minutes.',
    rate: 1,
  });
  await expect(getButton(page, 'Stop')).toBeVisible();
  await pressNext(page);
  await expect.poll(getLastCall).toBe('cancel');
  await expect(getButton(page, 'Read aloud')).toBeEnabled();
});

test('Read aloud is disabled without a voice', async ({ page }) => {
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await page.clock.install();
  await startRun(page);
  await page.clock.fastForward(5000);
  await expect(getButton(page, 'Read aloud')).toBeDisabled();
});

test('every sample step fits without scrolling, at more than 28 pt', async ({ page }) => {
  await startRun(page);
  for (const { index } of steps) {
    if (index > 0) await pressNext(page);
    await expect.poll(() => getStepFontSize(page)).toBeGreaterThan(28);
    await expect(page.getByTestId('step-text')).toBeInViewport({ ratio: 1 });
  }
});

test('the longest step scrolls at 28 pt while Back and Next stay in position', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startRun(page, LONGEST_PROTOCOL);
  expect(await getStepFontSize(page)).toBe(28);
  const getTextTop = async () => (await page.getByTestId('step-text').boundingBox()).y;
  const initialTop = await getTextTop();
  await pressButton(page, 'More');
  await expect.poll(getTextTop).toBeLessThan(initialTop - 100);
  await page.mouse.move(180, 200);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, 'More')).toBeHidden({ timeout: 1000 });
  }).toPass();
  for (const name of ['Back', 'Next']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    expect((await getButton(page, name).boundingBox()).height).toBeGreaterThanOrEqual(64);
  }
  await pressNext(page);
  await expect.poll(getTextTop).toBe(initialTop);
  await expect(getButton(page, 'More')).toBeVisible();
});

test('the step list of a 500-step run opens at the current step', async ({ page }) => {
  const manySteps = Array.from({ length: 500 }, (_, index) => ({ ...steps[index % steps.length], index }));
  const run = createRun('long', { ...STORED_WESTERN_BLOT, steps: manySteps }, START_TIME);
  await seedCollection(page, 'runs', [enterStep(run, 349, START_TIME)]);
  await openProtocols(page);
  await pressButton(page, 'Resume');
  await pressButton(page, 'All steps');
  await expect(page.getByText('Current step')).toBeInViewport();
  await page.getByRole('button', { name: /^351/ }).click();
  await expectStep(page, 351);
});

test('every screen holds the longest allowed text', async ({ page }) => {
  await startRun(page, LONGEST_PROTOCOL);
  await auditScreen(page, 'longest-run');
  await pressButton(page, 'Start timer');
  await auditScreen(page, 'longest-run-timer');
  await pressButton(page, 'Leave run');
  await auditScreen(page, 'longest-list');
  await page.getByRole('button', { name: LONGEST_PROTOCOL.title }).click();
  await auditScreen(page, 'longest-detail');
  await pressButton(page, 'Resume');
  await pressNext(page, 2);
  await pressButton(page, 'Finish');
  await auditScreen(page, 'longest-summary');
});

test('the hub returns to the run in progress in one tap', async ({ page }) => {
  await startRun(page);
  await pressButton(page, 'Next');
  await page.reload();
  await expect(getButton(page, 'Continue step 2')).toBeVisible();
  await auditScreen(page, 'hub-with-run');
  await pressButton(page, 'Continue step 2');
  await expectStep(page, 2);
  await pressButton(page, 'Leave run');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await page.getByTestId('tab-timers').click();
  await page.getByTestId('tab-protocols').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await page.getByTestId('tab-calculate').click();
  await pressButton(page, 'Continue step 2');
  await expectStep(page, 2);
});
