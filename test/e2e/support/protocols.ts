import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { SAMPLE_PROTOCOLS, WESTERN_BLOT } from '@/dev/samples/sampleProtocols';

import { pressButton, seedCollection } from './actions';

/** Returns `content` as a stored record. */
function createStoredProtocol(content, overrides = {}) {
  return { ...content, id: content.sourceId, importedAt: '2027-01-04T09:00:00.000Z', ...overrides };
}

export const STORED_SAMPLES = SAMPLE_PROTOCOLS.map((content) => createStoredProtocol(content));
export const STORED_WESTERN_BLOT = createStoredProtocol(WESTERN_BLOT);

const repeatText = (text, length) => text.repeat(length).slice(0, length - 1) + '.';

/** Every text and duration is at its limit. */
export const LONGEST_PROTOCOL = createStoredProtocol({
  sourceId: 'longest',
  version: 12,
  title: repeatText('Chromatin immunoprecipitation of cross-linked cells ', 200),
  steps: [0, 1, 2].map((index) => ({
    index,
    text: repeatText('Resuspend the pellet in 1.5 mL of buffer and spin at 12,000 × g at 4 °C. ', 1000),
    durationSec: 2_591_999,
    timerLabel: repeatText('Reverse the cross-links ', 200),
  })),
});

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Ignores the covered screens of the stack, which stay in the document. */
export const getVisibleText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** Launches the app, or kills and relaunches it, and opens the Protocols tab. */
export async function openProtocols(page) {
  await page.goto('/');
  await page.getByTestId('tab-protocols').click();
}

export async function startRun(page, protocol = STORED_WESTERN_BLOT) {
  await seedCollection(page, 'protocols', [protocol]);
  await openProtocols(page);
  await page.getByRole('button', { name: protocol.title }).click();
  await pressButton(page, 'Start run');
  await expectStep(page, 1);
}

export async function expectStep(page, stepNumber) {
  await expect(page.getByRole('heading', { name: `Step ${stepNumber} of ` })).toBeVisible();
}

export async function addNote(page, text) {
  await pressButton(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses Send to desktop and returns the file that the dev entry downloads. */
export async function exportRun(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Send to desktop')]);
  return {
    fileName: download.suggestedFilename(),
    content: JSON.parse(await readFile(await download.path(), 'utf8')),
  };
}
