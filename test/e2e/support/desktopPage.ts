import { pathToFileURL } from 'node:url';

import { expect } from '@playwright/test';

import { auditScreen } from './auditScreen';

const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

/** Opens the built page from disk. */
export async function openDesktopPage(page) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(pathToFileURL('desktop/dist/index.html').href);
}

export async function chooseFile(page, name, content) {
  await page
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Runs `auditScreen`, checks that a narrow window has no horizontal scroll, and restores the desktop size. */
export async function auditDesktopPage(page, stateName) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/desktop-${stateName}.1360.png` });
  await auditScreen(page, `desktop-${stateName}`);
  expect(
    await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth),
  ).toBeLessThanOrEqual(0);
  await page.setViewportSize(DESKTOP_VIEWPORT);
}

export const BLOT_TEXT = `Western blot

Materials
- PVDF membrane, 0.45 µm
- TBST with 5% milk

Procedure
1. Boil 20 µg of lysate in sample buffer for 5 min, then chill on ice for 2 min.
2. Load the gel beside 3 µL of ladder and run at 120 V for 1 h 30 min.
3. Transfer to the membrane at 100 V for 60-75 minutes in the cold room.
   Note: roll out every bubble before closing the cassette.
4. Block the membrane in 10 mL of 5% milk in TBST for 1 h at room
temperature, rocking gently.
5. Incubate with primary antibody (1:2000) overnight at 4 °C.
6. Wash 3 × 5 min in TBST.
7. Add HRP-conjugated secondary antibody (1:10,000) and rock for forty-five minutes.
8. Cover with 2 mL of substrate, drain the excess and image.`;
