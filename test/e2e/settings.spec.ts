import { expectResults, fillFields, pressButton, pressKeys, recordDeviceEvents } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

async function openSettings(page) {
  await page.goto('/');
  await page.getByTestId('tab-settings').click();
}

const getRow = (page, title) => page.getByRole('button', { name: `${title}:` });

test('the minimum volume takes effect at once and survives a relaunch', async ({ page }) => {
  await openSettings(page);
  await auditScreen(page, 'settings');
  await getRow(page, 'Minimum pipette volume').click();
  await pressKeys(page, '2', 'µL');
  await page.getByTestId('tab-calculate').click();
  await page.getByTestId('tool-dilution').click();
  await fillFields(page, { c1: '10 mM', c2: '100 µM', v2: '100 µL' });
  await pressKeys(page, 'Done');
  await expectResults(page, { 'plan-1-transferVolume': '10 µL' });
  await openSettings(page);
  await expect(getRow(page, 'Minimum pipette volume')).toContainText('2 µL');
});

test('an extra volume out of range names the range and is not saved', async ({ page }) => {
  await openSettings(page);
  await getRow(page, 'Extra volume').click();
  await pressKeys(page, '5', '1', 'Done');
  await expect(page.getByRole('alert')).toContainText('0 to 50%');
  await auditScreen(page, 'settings-extra-volume');
  await pressButton(page, 'Close');
  await expect(getRow(page, 'Extra volume')).toContainText('10%');
  await getRow(page, 'Extra volume').click();
  await pressKeys(page, '1', '2', '.', '5', 'Done');
  await expect(getRow(page, 'Extra volume')).toContainText('12.5%');
});

test('a new read-aloud speed speaks a sample at that speed', async ({ page }) => {
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () => [{ voiceURI: 'test', name: 'Test', lang: 'en-GB', localService: true }];
    speechSynthesis.speak = ({ rate }) =>
      window.dispatchEvent(new CustomEvent('meniscus:utterance', { detail: rate }));
  });
  await openSettings(page);
  const getRates = await recordDeviceEvents(page, 'utterance');
  await getRow(page, 'Read-aloud speed').click();
  await auditScreen(page, 'settings-speech');
  await page.getByRole('radio', { name: '1.25×' }).click();
  await expect.poll(getRates).toEqual([1.25]);
});

test('buttons give no haptic once haptics are off', async ({ page }) => {
  await openSettings(page);
  const getEffects = await recordDeviceEvents(page, 'haptic');
  await page.getByRole('switch', { name: 'Haptics' }).uncheck();
  await page.getByTestId('tab-calculate').click();
  await page.getByTestId('tool-dilution').click();
  expect(await getEffects()).toEqual(['tap']);
});

test('Delete all data asks first, and leaves a fresh install', async ({ page }) => {
  const listStoredKeys = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('meniscus.')));
  await openSettings(page);
  await page.getByRole('switch', { name: 'Haptics' }).uncheck();
  await page.getByTestId('tab-calculate').click();
  await page.getByTestId('tool-dilution').click();
  await pressKeys(page, '1', '0', 'mM', '1', 'mM', '1', 'mL');
  await page.getByTestId('tab-settings').click();
  await pressButton(page, 'Delete all data');
  await auditScreen(page, 'settings-delete');
  await pressButton(page, 'Cancel');
  expect(await listStoredKeys()).toHaveLength(2);
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByTestId('tool-dilution')).toContainText('Molar, mass or fold');
  expect(await listStoredKeys()).toEqual([]);
});

test('a corrupt collection starts empty with a toast', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('meniscus.calcState', '{"version":'));
  await page.goto('/');
  await expect(page.getByText('Some of your saved calculator inputs were damaged')).toBeVisible();
  await auditScreen(page, 'toast');
});
