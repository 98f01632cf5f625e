import { createTimer } from '../../lib/timer/transitions';
import { START_TIME } from '../fakes/clock';
import {
  fillFields,
  pressButton,
  pressKeys,
  readCollection,
  recordDeviceEvents,
  seedCollection,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { expectStep, startRun } from './support/protocols';

// A paused clock also pauses animation frames.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const PANEL_VIEWPORT = { width: 1280, height: 900 };

const getPreset = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} \\d`) });
const getCard = (scope, name) => scope.getByRole('group', { name, exact: true });
const getCountdown = (scope, name) => getCard(scope, name).getByTestId('timer-remaining');
const getCardTop = async (page, name) => (await getCard(page, name).boundingBox()).y;

/** Opens the Timers tab at 14:20:00 on a paused clock. */
async function openTimers(page) {
  await page.clock.install({ time: START_TIME - 60_000 });
  await page.goto('/');
  await page.getByTestId('tab-timers').click();
  await expect(page.getByRole('button', { name: 'New' })).toBeVisible();
  await page.clock.pauseAt(START_TIME);
}

async function relaunchAfter(page, durationMs) {
  await page.goto('about:blank');
  await page.clock.fastForward(durationMs);
  await page.goto('/');
  await page.getByTestId('tab-timers').click();
}

function seedTimers(page, requests) {
  const timers = requests.map(([label, durationSec], index) =>
    createTimer(`timer-${index}`, { label, durationSec, colorIndex: index }, START_TIME),
  );
  return seedCollection(page, 'timers', timers);
}

test('Acceptance 9: Timer survives app kill', async ({ page }) => {
  await openTimers(page);
  await getPreset(page, 'Spin').click();
  await expect(getCountdown(page, 'Spin')).toHaveText('1:00');

  await relaunchAfter(page, 30_000);
  await expect(getCountdown(page, 'Spin')).toHaveText('0:30');

  const readNotifications = await recordDeviceEvents(page, 'notification');
  const readSounds = await recordDeviceEvents(page, 'sound');
  const readHaptics = await recordDeviceEvents(page, 'haptic');
  await page.clock.runFor(29_999);
  await expect(getCountdown(page, 'Spin')).toHaveText('0:01');
  expect(await readNotifications()).toEqual([]);

  await page.clock.runFor(1);
  await expect(getCountdown(page, 'Spin')).toHaveText('0:00');
  await expect(page.getByRole('alert')).toContainText('Spin is done');
  expect(await readNotifications()).toMatchObject([{ title: 'Spin is done', fireTime: START_TIME + 60_000 }]);

  await page.clock.runFor(10_000);
  expect(await readNotifications()).toHaveLength(1);
  expect(await readSounds()).toHaveLength(1);
  expect(await readHaptics()).toEqual(['alarm']);
});

test('a timer that ended while the app was closed is done at launch, and +1 min restarts it', async ({
  page,
}) => {
  await openTimers(page);
  await getPreset(page, 'Spin').click();
  await relaunchAfter(page, 360_000);
  await expect(getCard(page, 'Spin')).toContainText('Ended 5 min ago');
  await expect(page.getByRole('alert')).toBeHidden();

  await pressButton(page, '+1 min');
  await expect(getCountdown(page, 'Spin')).toHaveText('1:00');
  await expect(getCard(page, 'Spin')).toContainText('Ends 14:27');
});

test('Pause, +1 min, Resume, Cancel and Undo', async ({ page }) => {
  await openTimers(page);
  await getPreset(page, 'Wash').click();
  await expect(page.getByTestId('tab-timers')).toHaveAccessibleName('Timers, 1 running');
  await page.clock.runFor(10_000);
  await pressButton(page, 'Pause');
  await page.clock.runFor(60_000);
  await expect(getCountdown(page, 'Wash')).toHaveText('4:50');
  await expect(page.getByTestId('tab-timers')).toHaveAccessibleName('Timers');

  await pressButton(page, '+1 min');
  await pressButton(page, 'Resume');
  await pressButton(page, 'Cancel');
  await expect(page.getByText('No timers running')).toBeVisible();
  await page.clock.runFor(5000);
  await pressButton(page, 'Undo');
  await expect(getCountdown(page, 'Wash')).toHaveText('5:45');
});

test('a bounced tap starts one timer, and a later tap starts one with its own name', async ({ page }) => {
  await openTimers(page);
  await getPreset(page, 'Spin').dblclick();
  await page.clock.runFor(2000);
  await getPreset(page, 'Spin').click();
  await expect(page.getByTestId('timer-remaining')).toHaveText(['0:58', '1:00']);
  await expect(getCard(page, 'Spin (2)')).toBeVisible();
});

test('no card moves from under a finger, and the list is sorted afterwards', async ({ page }) => {
  await seedTimers(page, [
    ['Third', 110],
    ['First', 90],
    ['Second', 100],
  ]);
  await openTimers(page);
  const firstTop = await getCardTop(page, 'First');
  const secondTop = await getCardTop(page, 'Second');
  expect(firstTop).toBeLessThan(secondTop);

  for (const name of ['+1 min', 'Pause', 'Resume']) {
    await pressButton(getCard(page, 'First'), name);
    await page.clock.runFor(2000);
    expect(await getCardTop(page, 'First')).toBe(firstTop);
  }
  await page.clock.runFor(2000);
  await expect.poll(() => getCardTop(page, 'Second')).toBe(firstTop);

  const cancelBounds = await getCard(page, 'Second').getByRole('button', { name: 'Cancel' }).boundingBox();
  await page.mouse.dblclick(cancelBounds.x + 20, cancelBounds.y + 20, { delay: 50 });
  await expect(page.getByTestId('timer-remaining')).toHaveCount(2);
  expect(await getCardTop(page, 'Third')).toBe(secondTop);
  await page.clock.runFor(4000);
  await expect.poll(() => getCardTop(page, 'Third')).toBe(firstTop);

  const presetBounds = await getPreset(page, 'Spin').boundingBox();
  await page.clock.fastForward(100_000);
  await expect(page.getByRole('alert')).toContainText('Third is done');
  expect(await getCardTop(page, 'Third')).toBe(firstTop);
  expect(await getPreset(page, 'Spin').boundingBox()).toEqual(presetBounds);
});

test('the banner works above a sheet and leaves typed text alone', async ({ page }) => {
  await openTimers(page);
  await getPreset(page, 'Spin').click();
  await pressButton(page, 'New');
  await page.getByLabel('Name').fill('Digest');
  await page.clock.fastForward(60_000);
  await page.getByRole('button', { name: 'Spin is done' }).click();
  await pressButton(page, '+1 min');
  await pressButton(page, 'Close');
  await expect(page.getByRole('alert')).toBeHidden();

  await page.clock.fastForward(60_000);
  await pressButton(page, 'Dismiss Spin');
  await expect(page.getByLabel('Name')).toHaveValue('Digest');
  await expect.poll(() => readCollection(page, 'timers')).toEqual([]);
});

test('a tap on a delivered notification opens its timer on any tab', async ({ page }) => {
  await page.setViewportSize(PANEL_VIEWPORT);
  await openTimers(page);
  const panel = page.getByRole('region', { name: 'Notifications' });
  await getPreset(page, 'Spin').click();
  await getPreset(page, 'Wash').click();
  await expect(panel).toContainText('2 scheduled');
  await page.getByTestId('tab-calculate').click();
  await page.clock.fastForward(60_000);
  await panel.getByRole('button', { name: 'Spin is done' }).click();
  await page.clock.runFor(12_000);
  await expect(getCard(page.getByRole('dialog'), 'Spin')).toContainText('Ended 12 s ago');

  await pressButton(page, 'Dismiss');
  await page.clock.runFor(1000);
  await page.getByTestId('tab-timers').click();
  await expect(getCountdown(page, 'Wash')).toHaveText('3:47');
});

test('without the permission, timers run and the tab leads to the system settings', async ({ page }) => {
  await page.setViewportSize(PANEL_VIEWPORT);
  await openTimers(page);
  await pressButton(page, 'Deny notifications');
  await getPreset(page, 'Block').click();
  await expect(getCountdown(page, 'Block')).toHaveText('1:00:00');
  await expect(page.getByText('will not ring in the background')).toBeVisible();
  const readSettingsEvents = await recordDeviceEvents(page, 'openSettings');
  await pressButton(page, 'Open settings');
  expect(await readSettingsEvents()).toHaveLength(1);
  await page.clock.resume();
  await auditScreen(page, 'timers-denied');
});

test('the tab warns when Android refuses exact alarms', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev.exactAlarms', 'denied'));
  await openTimers(page);
  await expect(page.getByText('Timers may ring late')).toBeVisible();
  await page.clock.resume();
  await auditScreen(page, 'timers-inexact');
});

test('New starts a one-off timer or saves a preset', async ({ page }) => {
  await openTimers(page);
  await pressButton(page, 'New');
  await pressButton(page, 'Start');
  await expect(page.getByRole('alert')).toContainText('Enter a duration');
  await pressKeys(page, '2', 'Next', '3', '0');
  await pressButton(page, 'Start');
  await page.clock.runFor(1000);
  await expect(getCountdown(page, 'Timer')).toHaveText('2:29');
  await expect(getPreset(page, 'Timer')).toBeHidden();

  await pressButton(page, 'New');
  await page.getByLabel('Name').fill(' <b>Thaw</b> ');
  await fillFields(page, { hours: '721' });
  await expect(page.getByRole('alert')).toContainText('Enter 1 second to 30 days');
  await fillFields(page, { hours: '1,5' });
  await page.getByRole('button', { name: 'Save preset' }).dblclick();
  await relaunchAfter(page, 1000);
  await expect(getPreset(page, '<b>Thaw</b>')).toContainText('1 h 30 min');
});

test('a long press or Edit changes, moves and deletes a preset', async ({ page }) => {
  await openTimers(page);
  await page.clock.resume();
  await getPreset(page, 'Wash').click({ delay: 1200 });
  await page.getByLabel('Name').fill('Rinse');
  await page.getByTestId('input-minutes').click();
  await pressKeys(page, 'Clear', '7', 'Done');
  await pressButton(page, 'Move earlier');
  await expect(page.getByRole('button', { name: 'Move earlier' })).toBeDisabled();
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  const presets = getPreset(page, '\\w+');
  await expect(presets).toHaveText(['Rinse7 min', 'Spin1 min', 'Block1 h']);
  await expect(page.getByText('No timers running')).toBeVisible();

  await pressButton(page, 'Edit');
  await pressButton(page, 'Edit Spin');
  await pressButton(page, 'Delete');
  await expect(presets).toHaveCount(2);
  await pressButton(page, 'Undo');
  await expect(presets).toHaveText(['Rinse7 min', 'Spin1 min', 'Block1 h']);
});

test('of 100 timers only those in view are rendered, and none ticks on a hidden tab', async ({ page }) => {
  await seedTimers(
    page,
    Array.from({ length: 100 }, (_, index) => [`Tube ${index + 1}`, 600 + index]),
  );
  await openTimers(page);
  await page.clock.runFor(1000);
  await expect(getCountdown(page, 'Tube 1')).toHaveText('9:59');
  expect(await page.getByTestId('timer-remaining').count()).toBeLessThan(20);

  await page.getByTestId('tab-calculate').click();
  await page.clock.runFor(5000);
  await expect(page.getByTestId('timer-remaining').first()).toHaveText('9:59');
  await page.getByTestId('tab-timers').click();
  await expect(getCountdown(page, 'Tube 1')).toHaveText('9:54');
});

test('chips start and control timers during a run', async ({ page }) => {
  await page.clock.install({ time: START_TIME });
  await startRun(page);
  const strip = page.getByRole('group', { name: 'Running timers' });
  const sheet = page.getByRole('dialog');
  await pressButton(strip, 'Quick timer');
  await auditScreen(page, 'timers-quick-sheet');
  await getPreset(sheet, 'Block').click();
  await pressButton(strip, 'Quick timer');
  await getPreset(sheet, 'Spin').click();
  await strip.getByRole('button', { name: 'Block' }).click();
  await pressButton(sheet, 'Pause');
  await pressButton(sheet, 'Close');
  await page.clock.fastForward(60_000);
  await expect(strip).toContainText(/SpinDone.*Block/);
  await page.getByRole('button', { name: 'Spin is done' }).click();
  await pressButton(sheet, 'Close');
  await auditScreen(page, 'timers-chips');

  await strip.getByRole('button', { name: 'Spin' }).click();
  await pressButton(sheet, 'Dismiss');
  await expect(strip.getByRole('button', { name: /Block|Spin/ })).toHaveText([/Block/]);
  await expectStep(page, 1);
});

test.describe('layout', () => {
  test('empty tab and preset sheets', async ({ page }) => {
    await openTimers(page);
    await page.clock.resume();
    await auditScreen(page, 'timers-empty');
    await pressButton(page, 'New');
    await pressKeys(page, '1', '5');
    await auditScreen(page, 'timers-new');
    await pressButton(page, 'Close');
    await auditScreen(page, 'timers-discard');
    await pressButton(page, 'Discard');
    await pressButton(page, 'Edit');
    await auditScreen(page, 'timers-choose');
    await pressButton(page, 'Edit Spin');
    await auditScreen(page, 'timers-edit');
    await fillFields(page, { seconds: 'abc' });
    await pressButton(page, 'Save');
    await auditScreen(page, 'timers-invalid');
  });

  test('running, paused and done timers', async ({ page }) => {
    await seedTimers(page, [
      ['Spin', 100],
      ['Wash', 300],
      ['Block', 3900],
    ]);
    await openTimers(page);
    await page.clock.resume();
    await auditScreen(page, 'timers-running');
    await pressButton(getCard(page, 'Wash'), 'Pause');
    await page.clock.fastForward(120_000);
    await auditScreen(page, 'timers-done');
    await page.clock.fastForward(3_900_000);
    await page.getByTestId('tab-calculate').click();
    await page.getByTestId('tool-dilution').click();
    await auditScreen(page, 'timers-banner');
    await pressButton(page, 'View');
    await expect(page.getByRole('dialog').getByRole('group')).toHaveCount(2);
    await auditScreen(page, 'timers-sheet');
  });

  test('longest names and durations', async ({ page }) => {
    const name = 'Immunoprecipitation with anti-GFP at 4°C';
    await seedCollection(page, 'presets', [
      { id: 'long', name, durationSec: 2_591_999, order: 0, colorIndex: 3 },
    ]);
    await seedTimers(page, [
      [name, 2_592_000],
      [name.repeat(5), 2_592_000],
    ]);
    await openTimers(page);
    await page.clock.resume();
    await page.clock.fastForward(2000);
    await expect(getCard(page, name)).toContainText('Ends 6 Feb, 14:20');
    await auditScreen(page, 'timers-longest');
  });
});
