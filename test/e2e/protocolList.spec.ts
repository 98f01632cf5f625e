import { createSampleRun } from '@/dev/samples/createSampleRun';
import { createRun, endRun, enterStep } from '@/lib/run/transitions';

import { pressButton, readCollection, seedCollection } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import {
  expectStep,
  getButton,
  getVisibleText,
  openProtocols,
  STORED_SAMPLES,
  STORED_WESTERN_BLOT,
} from './support/protocols';

const NOW = Date.parse('2027-01-07T13:20:00Z');
const DAY_MS = 86_400_000;
const [PASSAGING] = STORED_SAMPLES;

const getRow = (page, title) => page.getByRole('button', { name: title });

async function openSampleList(page) {
  await page.clock.install({ time: NOW });
  await seedCollection(page, 'protocols', STORED_SAMPLES);
  await seedCollection(page, 'runs', [
    createSampleRun(PASSAGING, NOW - 9 * DAY_MS),
    endRun(createRun('abandoned', PASSAGING, NOW - 5 * DAY_MS), 'abandoned', NOW - 5 * DAY_MS + 90_000),
    createSampleRun(PASSAGING, NOW - 2 * DAY_MS, { 1: 'Closer to 90% today.' }),
    enterStep(createRun('active', STORED_WESTERN_BLOT, NOW - 60_000), 3, NOW),
  ]);
  await openProtocols(page);
}

test('the list shows the run in progress, then protocols newest first', async ({ page }) => {
  await openSampleList(page);
  await expect(getButton(page, 'Resume')).toContainText('In progress · step 4 of 9');
  await expect(getRow(page, /\d steps/)).toContainText([
    'Plasmid miniprep12 steps · Not run yet',
    'Western blot9 steps · Last run today',
    'Heat-shock transformation8 steps · Not run yet',
    'Passaging adherent cells10 steps · Last run 5 Jan',
  ]);
  await auditScreen(page, 'protocols');
  await pressButton(page, 'Resume');
  await expectStep(page, 4);
});

test('a swipe offers Delete, which names the runs that go with the protocol', async ({ page }) => {
  await openSampleList(page);
  await getRow(page, PASSAGING.title).hover();
  const { y, height } = await getRow(page, PASSAGING.title).boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await pressButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('“Passaging adherent cells” and its 3 runs');
  await pressButton(page, 'Delete');
  await expect(getRow(page, /\d steps/)).toHaveCount(3);
  await expect.poll(() => readCollection(page, 'runs')).toMatchObject([{ id: 'active' }]);
});

test('a long press offers Delete too, and Cancel keeps the protocol', async ({ page }) => {
  await openSampleList(page);
  await getRow(page, 'Western blot').click({ delay: 900 });
  await expect(page.getByRole('dialog')).toContainText('A run is in progress');
  await auditScreen(page, 'protocol-delete');
  await pressButton(page, 'Cancel');
  await expect(getRow(page, /\d steps/)).toHaveCount(4);
});

test('the detail shows steps and past runs, and a past run opens its summary', async ({ page }) => {
  await openSampleList(page);
  await getRow(page, PASSAGING.title).click();
  await expect(page.getByText('24 min timed')).toBeVisible();
  await expect(page.getByText(PASSAGING.steps[0].text)).toBeVisible();
  await expect(getRow(page, '2 Jan 2027')).toContainText('Abandoned · 1 min 30 s');
  await auditScreen(page, 'protocol-detail');
  await pressButton(page, 'Show all 3 runs');
  await expect(getRow(page, '29 Dec 2026')).toBeVisible();

  await getRow(page, '5 Jan 2027, 14:20').click();
  await expect(page.getByTestId('run-duration')).toHaveText('43 min');
  await expect(page.getByTestId('step-record-0')).toContainText('16 min');
  await expect(page.getByTestId('step-record-1')).toContainText('Closer to 90% today.');
  await auditScreen(page, 'run-summary');
});

test('a protocol is renamed and deleted from its detail', async ({ page }) => {
  await openSampleList(page);
  await getRow(page, 'Plasmid miniprep').click();
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('  ');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a title');
  await auditScreen(page, 'protocol-rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(' Miniprep, low copy ');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Miniprep, low copy' })).toBeVisible();

  await openProtocols(page);
  await getRow(page, 'Miniprep, low copy').click();
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getRow(page, /\d steps/)).toHaveCount(3);
});

test('closing Rename asks before it discards a typed title', async ({ page }) => {
  await openSampleList(page);
  await getRow(page, 'Plasmid miniprep').click();
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Midiprep');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Midiprep');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Plasmid miniprep' })).toBeVisible();
});

test('unreadable protocols are reported, and stay in storage', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (this === localStorage && key === 'meniscus.protocols' && !sessionStorage.isReadable)
        throw new Error('The read failed');
      return getItem.call(this, key);
    };
  });
  await openSampleList(page);
  await expect(page.getByText('Some saved protocols or runs')).toBeVisible();
  await auditScreen(page, 'protocols-unreadable');
  await page.evaluate(() => (sessionStorage.isReadable = 'true'));
  await openProtocols(page);
  await expect(getRow(page, /\d steps/)).toHaveCount(4);
});

test('starting a second run asks whether to abandon the first', async ({ page }) => {
  await openSampleList(page);
  await getRow(page, 'Western blot').click();
  await expect(getButton(page, 'Start run')).toBeVisible();
  await auditScreen(page, 'protocol-detail-running');
  await pressButton(page, 'Back');
  await getRow(page, 'Plasmid miniprep').click();
  await pressButton(page, 'Start run');
  await expect(page.getByRole('dialog')).toContainText('“Western blot” is on step 4 of 9');
  await auditScreen(page, 'protocol-abandon');
  await pressButton(page, 'Cancel');
  expect((await readCollection(page, 'runs')).at(-1)).toMatchObject({ id: 'active', state: 'active' });

  await pressButton(page, 'Start run');
  await pressButton(page, 'Abandon and start');
  await expectStep(page, 1);
  expect((await readCollection(page, 'runs')).slice(-2)).toMatchObject([
    { id: 'active', state: 'abandoned' },
    { protocol: { title: 'Plasmid miniprep' }, state: 'active' },
  ]);
});

test('a device without a camera has its own message', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('No device', 'NotFoundError'));
  });
  await openProtocols(page);
  await pressButton(page, 'Scan');
  await pressButton(page, 'Try again');
  await expect(page.getByText('No camera available')).toBeVisible();
  await auditScreen(page, 'scanner-unavailable');
});

test('the dev panel simulates a scan and adds each sample once', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openProtocols(page);
  await pressButton(page, 'Simulate the camera');
  await pressButton(page, 'Scan');
  await pressButton(page, 'Import');
  await expect(getVisibleText(page, '1 on this phone')).toBeVisible();
  await pressButton(page, 'Add sample protocols');
  await pressButton(page, 'Add sample protocols');
  await expect(getVisibleText(page, '4 on this phone')).toBeVisible();
});
