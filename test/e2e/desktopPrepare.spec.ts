import { readFile } from 'node:fs/promises';

import { pressButton } from './support/actions';
import { auditDesktopPage, BLOT_TEXT, chooseFile, openDesktopPage } from './support/desktopPage';
import { expect, test } from './support/fixtures';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const fillText = (page, text) => page.getByTestId('protocol-text').fill(text);
const createNumberedSteps = (count) =>
  Array.from({ length: count }, (_, index) => `${index + 1}. Spin tube ${index + 1} for 1 min.`).join('\n');

async function expectStepTexts(page, expectedTexts) {
  const textareas = page.getByTestId('step-row').locator('textarea');
  await expect
    .poll(() => textareas.evaluateAll((elements) => elements.map(({ value }) => value)))
    .toEqual(expectedTexts);
}

function readDurations(page) {
  return page
    .getByTestId('step-row')
    .evaluateAll((rows) => rows.map(({ dataset }) => Number(dataset.durationSec) || null));
}

async function pasteContent(page, textsByType, fieldName = 'Protocol text') {
  await getField(page, fieldName).selectText();
  await page.evaluate((texts) => navigator.clipboard.write([new ClipboardItem(texts)]), textsByType);
  await page.keyboard.press('ControlOrMeta+V');
}

async function saveJson(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save as JSON')]);
  return {
    fileName: download.suggestedFilename(),
    protocol: JSON.parse(await readFile(await download.path(), 'utf8')),
  };
}

test.beforeEach(({ page }) => openDesktopPage(page));

test('pasted text becomes a title, steps and timers, and the rest stays in view', async ({ page }) => {
  await expect(page.getByRole('button', { name: 'Show the code' })).toBeDisabled();
  await auditDesktopPage(page, 'empty');
  await pasteContent(page, { 'text/plain': BLOT_TEXT });
  await expect(getField(page, 'Title')).toHaveValue('Western blot');
  expect(await readDurations(page)).toEqual([300, 5400, 3600, 3600, null, 300, 2700, null]);
  await expect(page.getByRole('listitem').filter({ hasText: 'Left out' })).toContainText(
    'PVDF membrane, 0.45 µm',
  );
  await auditDesktopPage(page, 'steps');
  await pressButton(page, 'Make it a step');
  await expect(getField(page, 'Step 1')).toHaveValue(/PVDF membrane/);
});

test('a paste from a web page keeps list numbers, tables and superscripts', async ({ page }) => {
  await pasteContent(page, {
    'text/plain': 'Seeding\nCount 106 cells\nin PBS\nMix:\nMedium\t2 mL',
    'text/html': `<h1>Seeding</h1> <img src="/missing.png"> <ol> <li><p>Count 10<sup>6</sup>\n cells</p><ul><li>in PBS</li></ul></li>
      <li>Mix:<table><tr><td>Medium</td><td>2 mL</td></tr><tr><td>H<sub>2</sub>O</td><td>1 mL</td></tr></table></li></ol>`,
  });
  await expect(getField(page, 'Title')).toHaveValue('Seeding');
  await expectStepTexts(page, ['Count 10⁶ cells\n• in PBS', 'Mix:\nMedium · 2 mL\nH₂O · 1 mL']);
  await pasteContent(
    page,
    { 'text/plain': 'Dilute 103-fold', 'text/html': 'Dilute 10<sup>3</sup>-fold' },
    'Step 2',
  );
  await expect(getField(page, 'Step 2')).toHaveValue('Dilute 10³-fold');
});

test('a paste from Word keeps a µ that was typed in the Symbol font', async ({ page }) => {
  const createItem = (level, marker, html) =>
    `<p style="mso-list:l0 level${level} lfo1"><![if !supportLists]><span>${marker}<span>&nbsp;&nbsp; </span></span><![endif]>${html}<o:p></o:p></p>`;
  await pasteContent(page, {
    'text/plain': '1.\tAdd 5 mL of dye.\n·\tKeep dark.\n2.\tMix.',
    'text/html': [
      createItem(1, '1.', 'Add 5 <span style="font-family:Symbol">m</span>L of\ndye.'),
      createItem(2, '<span style="font-family:Symbol">·</span>', 'Keep dark.'),
      createItem(1, '2.', 'Mix.'),
    ].join('\n\n'),
  });
  await expectStepTexts(page, ['Add 5 µL of dye.\n• Keep dark.', 'Mix.']);
});

test('steps can be split, joined, added, deleted and timed, and the draft survives a reload', async ({
  page,
}) => {
  await fillText(page, '1. Heat for 45 s. Chill for 2 min.\n2. Add medium and plate.');
  await pressButton(page, 'Split into 2 steps');
  expect(await readDurations(page)).toEqual([45, 120, null]);

  await getField(page, 'Step 3').press('End');
  for (let count = 0; count < 'plate.'.length; count += 1) await page.keyboard.press('ArrowLeft');
  await pressButton(page, 'Split step 3');
  await expect(getField(page, 'Step 4')).toHaveValue('plate.');
  await pressButton(page, 'Join step 4 to the one above');
  await pressButton(page, 'Insert a step after step 1');
  await page.keyboard.type('Spin 10 s.');
  await pressButton(page, 'Delete step 1');
  await pressButton(page, 'Delete step 1');
  await pressButton(page, 'Undo');
  await getField(page, 'Timer for step 3').fill('1h30');
  await getField(page, 'Timer label for step 3').fill('Recover');

  await page.reload();
  await expectStepTexts(page, ['Spin 10 s.', 'Chill for 2 min.', 'Add medium and\nplate.']);
  expect(await readDurations(page)).toEqual([10, 120, 5400]);
  await expect(getField(page, 'Timer label for step 3')).toHaveValue('Recover');
});

test('edits are kept until the user agrees to lose them', async ({ page }) => {
  await fillText(page, '1. Mix.');
  await getField(page, 'Step 1').fill('Mix gently.');
  await chooseFile(page, 'other.md', '# Other\n- Stir.');
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditDesktopPage(page, 'replace');
  await pressButton(page, 'Cancel');
  await fillText(page, '1. Mix.\n2. Spin.');
  await expectStepTexts(page, ['Mix gently.']);
  await auditDesktopPage(page, 'conflict');

  await pressButton(page, 'Rebuild from text');
  await expectStepTexts(page, ['Mix.', 'Spin.']);
  await pressButton(page, 'Undo');
  await pressButton(page, 'Keep my steps');
  await chooseFile(page, 'other.md', '# Other\n- Stir.');
  await pressButton(page, 'Replace');
  await expectStepTexts(page, ['Stir.']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a saved protocol opens again with its sourceId, and its version rises after an edit', async ({
  page,
}) => {
  await fillText(page, BLOT_TEXT);
  await getField(page, 'Title').fill('../Blot: A/B');
  const { fileName, protocol } = await saveJson(page);
  expect(fileName).toMatch(/^[^./]*Blot[^/]* v1\.json$/);

  await pressButton(page, 'New protocol');
  await fillText(page, BLOT_TEXT);
  expect((await saveJson(page)).protocol.sourceId).not.toBe(protocol.sourceId);

  await chooseFile(page, fileName, JSON.stringify(protocol));
  await expect(getField(page, 'Title')).toHaveValue('../Blot: A/B');
  expect((await saveJson(page)).protocol).toEqual(protocol);
  await getField(page, 'Step 8').fill('Image.');
  await page.reload();
  expect((await saveJson(page)).protocol).toMatchObject({ sourceId: protocol.sourceId, version: 2 });
});

test('the parts of a code cycle, pause and step', async ({ page }) => {
  await fillText(page, BLOT_TEXT);
  await pressButton(page, 'Show the code');
  const partLabel = page.getByText(/^Part \d of 2$/);
  await page.waitForFunction(() => document.querySelector('dialog').textContent.includes('Part 2 of 2'));
  await pressButton(page, 'Pause');
  const pausedLabel = await partLabel.textContent();
  await auditDesktopPage(page, 'code');
  await expect(partLabel).toHaveText(pausedLabel);
  await pressButton(page, 'Next part');
  await expect(partLabel).not.toHaveText(pausedLabel);
  await pressButton(page, 'Previous part');
  await expect(partLabel).toHaveText(pausedLabel);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Show the code' })).toBeFocused();
});

test('an invalid step blocks the code and is named', async ({ page }) => {
  await fillText(page, `# ${'Long title '.repeat(18)}\n1. Seed 2 x 106 cells.\n2. Mix.`);
  await getField(page, 'Timer for step 1').fill('5');
  await getField(page, 'Step 2').fill('Rinse the slide well. '.repeat(50));
  await pressButton(page, 'Show the code');
  await expect(page.getByText('Check the timer of step 1. Add a unit')).toBeVisible();
  await expect(getField(page, 'Step 1')).toBeFocused();
  await auditDesktopPage(page, 'invalid');

  await getField(page, 'Timer for step 1').fill('5 min');
  await pressButton(page, 'Change to 10⁶');
  await expect(getField(page, 'Step 1')).toHaveValue('Seed 2 x 10⁶ cells.');
  await pressButton(page, 'Split into 2 steps');
  await pressButton(page, 'Show the code');
  await expect(page.getByTestId('protocol-code')).toBeVisible();
  await auditDesktopPage(page, 'single-code');
});

test('a reference to a step number is flagged, because steps are renumbered', async ({ page }) => {
  await fillText(page, '7. Wash.\n8. Spin.\n9. Repeat steps 7-8.');
  await expect(page.getByTestId('step-row').last()).toContainText('Check that “steps 7-8” matches');
});

test('500 steps are shown, and 501 are refused', async ({ page }) => {
  await pasteContent(page, { 'text/plain': createNumberedSteps(500) });
  await expect(page.getByTestId('step-row')).toHaveCount(500);
  await pasteContent(page, { 'text/plain': createNumberedSteps(501) });
  await expect(page.getByRole('alert')).toContainText('more than 500 steps');
  await auditDesktopPage(page, 'too-many-steps');
});

test('a file that is not UTF-8 is refused, and the draft stays', async ({ page }) => {
  await fillText(page, '1. Mix.');
  await chooseFile(page, 'old.txt', Buffer.from('1. Add 5 µL.', 'latin1'));
  await expect(page.getByRole('alert')).toHaveText(/“old.txt”.*not UTF-8.*paste/);
  await expectStepTexts(page, ['Mix.']);
});

test('a second tab follows the draft, and a failed write is reported', async ({ page, context }) => {
  const secondPage = await context.newPage();
  await openDesktopPage(secondPage);
  await fillText(page, '1. Mix.');
  await expectStepTexts(secondPage, ['Mix.']);

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await fillText(page, '1. Stir.');
  await expect(page.getByRole('alert')).toContainText('can’t keep your draft');
  await expectStepTexts(page, ['Stir.']);
});

test('an unreadable draft is reported and moved to a backup key', async ({ page }) => {
  await page.evaluate(() => localStorage.setItem('meniscus-desktop.draft', '{"version":'));
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('could not be read');
  expect(await page.evaluate(() => localStorage.getItem('meniscus-desktop.draft.backup'))).toBe(
    '{"version":',
  );
});

test('the dev panel links to the page, whose policy blocks even a same-origin request', async ({
  page,
  context,
  faultMonitor,
}) => {
  await page.goto('/');
  const [desktopPage] = await Promise.all([
    context.waitForEvent('page'),
    pressButton(page, 'Open the desktop page'),
  ]);
  await expect(desktopPage.getByTestId('protocol-text')).toBeVisible();
  await expect(desktopPage.evaluate(() => fetch('/favicon.png'))).rejects.toThrow('Failed to fetch');
  await desktopPage.close();
  expect(faultMonitor.splice(0).join()).toContain('Content Security Policy');
});
