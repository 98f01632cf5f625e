import { createSampleRun } from '@/dev/samples/createSampleRun';
import { SAMPLE_PROTOCOLS, WESTERN_BLOT } from '@/dev/samples/sampleProtocols';
import { encodeProtocolParts } from '@/lib/protocol/encodeProtocolParts';

import { pressButton, readCollection, recordDeviceEvents, seedCollection } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, renderCodes, test } from './support/fakeCamera';
import { getButton, getVisibleText, openProtocols, STORED_WESTERN_BLOT } from './support/protocols';

const WESTERN_BLOT_PARTS = encodeProtocolParts(WESTERN_BLOT).parts;
const PLAIN_JSON = JSON.stringify({
  sourceId: 'plain',
  version: 1,
  title: 'Heat shock <b>β</b>',
  steps: [{ text: 'Add 2 µL of DNA and hold at 42 °C.', durationSec: 45 }],
});

async function scanCodes(page, camera, texts) {
  await camera.showImages(await renderCodes(texts));
  await pressButton(page, 'Scan');
}

test('Acceptance 8: Import and camera denial', async ({ page, context, camera }) => {
  await openProtocols(page);
  await expect(page.getByText('Scan a protocol from your desktop app')).toBeVisible();
  await auditScreen(page, 'protocols-empty');

  await scanCodes(page, camera, WESTERN_BLOT_PARTS);
  await expect(page.getByRole('heading', { name: 'Western blot' })).toBeVisible();
  await auditScreen(page, 'protocol-preview');
  await pressButton(page, 'Import');
  await expect(page.getByRole('button', { name: 'Western blot' })).toContainText('9 steps · Not run yet');
  expect(await readCollection(page, 'protocols')).toMatchObject([WESTERN_BLOT]);

  await context.clearPermissions();
  await context.grantPermissions([]);
  const readSettingsEvents = await recordDeviceEvents(page, 'openSettings');
  await scanCodes(page, camera, [PLAIN_JSON]);
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await auditScreen(page, 'scanner-denied');
  await pressButton(page, 'Open settings');
  expect(await readSettingsEvents()).toHaveLength(1);

  await context.grantPermissions(['camera']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Import')).toBeVisible();
});

test('a plain JSON code keeps its text, and Cancel imports nothing', async ({ page, camera }) => {
  await openProtocols(page);
  await scanCodes(page, camera, [PLAIN_JSON]);
  await expect(page.getByRole('heading', { name: 'Heat shock <b>β</b>' })).toBeVisible();
  await expect(page.getByText('Add 2 µL of DNA and hold at 42 °C.')).toBeVisible();
  await pressButton(page, 'Cancel');
  await expect(page.getByText('Scan a protocol from your desktop app')).toBeVisible();
  expect(await readCollection(page, 'protocols')).toEqual([]);
});

test('a multi-part code shows its progress and the missing part', async ({ page, camera }) => {
  const steps = SAMPLE_PROTOCOLS.slice(1, 3).flatMap((protocol) => protocol.steps);
  const { parts } = encodeProtocolParts({ ...WESTERN_BLOT, steps });
  await openProtocols(page);
  await scanCodes(page, camera, [parts[2], parts[0]]);
  await expect(page.getByText('2 of 3 parts')).toBeVisible();
  await expect(page.getByText('Waiting for part 2')).toBeVisible();
  await auditScreen(page, 'scanner-progress');
});

test('an invalid code gives one toast for as long as it stays in view', async ({ page, camera }) => {
  await openProtocols(page);
  await scanCodes(page, camera, ['Freezer 2, box 14']);
  const toast = page.getByText('This is not a Meniscus protocol');
  await expect(toast).toBeVisible();
  await auditScreen(page, 'scanner-invalid');
  await expect(toast).toBeHidden();
  await expect(page.getByRole('img', { name: 'Viewfinder' })).toBeVisible();
});

test('scanning continues after an invalid code', async ({ page, camera }) => {
  const invalidJson = PLAIN_JSON.replace('45', '-45');
  await openProtocols(page);
  await scanCodes(
    page,
    camera,
    WESTERN_BLOT_PARTS.flatMap((part) => [invalidJson, invalidJson, part]),
  );
  await expect(page.getByText('Step 1 needs a duration in whole seconds')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Western blot' })).toBeVisible({ timeout: 30_000 });
});

test('a duplicate is replaced with its runs kept, or kept beside the first', async ({ page, camera }) => {
  await seedCollection(page, 'protocols', [{ ...STORED_WESTERN_BLOT, title: 'My blot' }]);
  await seedCollection(page, 'runs', [createSampleRun(STORED_WESTERN_BLOT, Date.parse('2020-03-02T09:00Z'))]);
  await openProtocols(page);
  await scanCodes(page, camera, WESTERN_BLOT_PARTS);
  await pressButton(page, 'Import');
  await expect(page.getByRole('dialog')).toContainText('You have this version as “My blot”');
  await auditScreen(page, 'protocol-duplicate');
  await pressButton(page, 'Replace');
  await expect(page.getByRole('button', { name: 'blot' })).toHaveText([/Western blot.*Last run 2 Mar 2020/]);

  await pressButton(page, 'Scan');
  await pressButton(page, 'Import');
  await pressButton(page, 'Keep both');
  await expect(getVisibleText(page, 'Western blot (2)')).toBeVisible();
  await expect(getVisibleText(page, 'Western blot')).toBeVisible();
});
