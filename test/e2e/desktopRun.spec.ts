import { RUN_EXPORT } from '../fakes/runExport';
import { pressButton } from './support/actions';
import { auditDesktopPage, chooseFile, openDesktopPage } from './support/desktopPage';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openDesktopPage(page));

test('a dropped run reads as a notebook entry whose text stays text', async ({ page }) => {
  const dataTransfer = await page.evaluateHandle((json) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([json], 'run.json'));
    return transfer;
  }, JSON.stringify(RUN_EXPORT));
  await page.dispatchEvent('main', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to open')).toBeVisible();
  await auditDesktopPage(page, 'drop');
  await page.dispatchEvent('main', 'drop', { dataTransfer });

  const entry = page.getByRole('article');
  await expect(entry.getByRole('row', { name: /Block in/ })).toHaveText(
    /17:05.*Used BSA.*17:00.*1\sh 2\smin/,
  );
  await expect(entry).toContainText('Wash until the <b>background</b> clears.');
  await expect(entry).toContainText('<img src=x onerror=alert(1)>');
  await auditDesktopPage(page, 'entry');

  await pressButton(page, 'Copy as text');
  await expect(page.getByRole('status')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Note (17:05): Used BSA instead of milk.',
  );
});

test('the entry prints alone, in black on white', async ({ page }) => {
  await chooseFile(page, 'run.json', JSON.stringify(RUN_EXPORT));
  await page.evaluate(() =>
    window.addEventListener('beforeprint', () => (document.body.dataset.printed = 'true')),
  );
  await pressButton(page, 'Print');
  await expect(page.locator('body')).toHaveAttribute('data-printed');

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.locator('article header')).toHaveCSS('background-image', 'none');
  await expect(page.getByText('Used BSA')).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('a protocol is not accepted as a run', async ({ page }) => {
  await pressButton(page, 'Open a run');
  await chooseFile(page, 'blot.json', JSON.stringify(RUN_EXPORT.protocol));
  await expect(page.getByRole('alert')).toContainText('It is not a run');
  await auditDesktopPage(page, 'no-run');
});
