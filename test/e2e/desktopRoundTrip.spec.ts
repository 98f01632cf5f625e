import { pressButton } from './support/actions';
import { BLOT_TEXT, openDesktopPage } from './support/desktopPage';
import { expect, test } from './support/fakeCamera';
import { addNote, expectStep, openProtocols } from './support/protocols';

const STEP_DURATION_MS = 600_000;

test('pasted text reaches the phone as a code, and its run comes back as a notebook entry', async ({
  page: phonePage,
  context,
  camera,
}, testInfo) => {
  const desktopPage = await context.newPage();
  await openDesktopPage(desktopPage);
  await desktopPage.getByTestId('protocol-text').fill(BLOT_TEXT);
  await pressButton(desktopPage, 'Show the code');
  await expect(desktopPage.getByText(/^Part \d of 2$/)).toBeVisible();
  const screenshots = [];
  while (screenshots.length < 2) {
    await pressButton(desktopPage, 'Next part');
    screenshots.push(await desktopPage.getByTestId('protocol-code').screenshot());
  }
  await pressButton(desktopPage, 'Done');

  await phonePage.bringToFront();
  await camera.showImages(screenshots);
  await phonePage.clock.install({ time: '2027-01-07T13:20:00Z' });
  await openProtocols(phonePage);
  await pressButton(phonePage, 'Scan');
  await pressButton(phonePage, 'Import');
  await phonePage.getByRole('button', { name: 'Western blot' }).click();
  await pressButton(phonePage, 'Start run');
  await expect(phonePage.getByTestId('step-text')).toContainText('Boil 20 µg of lysate');
  await expect(phonePage.getByRole('button', { name: 'Start timer' })).toContainText('5:00');
  await addNote(phonePage, 'Lane 3 got only 15 µg');
  for (let stepNumber = 2; stepNumber <= 8; stepNumber += 1) {
    await pressButton(phonePage, 'Next');
    await expectStep(phonePage, stepNumber);
    await phonePage.clock.fastForward(STEP_DURATION_MS);
  }
  await pressButton(phonePage, 'Finish');
  const [download] = await Promise.all([
    phonePage.waitForEvent('download'),
    pressButton(phonePage, 'Send to desktop'),
  ]);
  const exportPath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(exportPath);

  await desktopPage.bringToFront();
  await pressButton(desktopPage, 'Open a run');
  await desktopPage.locator('input[type=file]').setInputFiles(exportPath);
  const entry = desktopPage.getByRole('article');
  await expect(entry.locator('header')).toHaveText(
    /^Finished · Protocol version 1.*Western blot.*7 Jan 2027, 14:2.*8 of 8$/,
  );
  await expect(entry.getByRole('row', { name: /Boil 20 µg/ })).toContainText('Lane 3 got only 15 µg');
  await expect(entry.getByRole('row', { name: /Wash 3 × 5 min/ })).toHaveText(/10\smin.*planned 5\smin/);
});
