import type { Browser, Page } from '@playwright/test';

import { WESTERN_BLOT } from '@/dev/samples/sampleProtocols';

import { withExportedApp } from './withExportedApp';

const PHONE_SIZE = { width: 390, height: 844 };
const DESKTOP_SIZE = { width: 1280, height: 760 };
const ANIMATION_MS = 400;

function createControls(page: Page) {
  const pressButton = (name: string | RegExp, clickCount = 1) =>
    page.getByRole('button', { name, exact: true }).first().click({ clickCount });
  const pressControls = async (...testIds: string[]) => {
    for (const testId of testIds) await page.getByTestId(testId).click();
  };
  return {
    pressButton,
    pressControls,
    /** Opens `tool` from the hub and presses the keys whose labels `keys` lists, separated by spaces. */
    async openTool(tool: string, keys?: string) {
      await page.goto('/');
      await pressControls(`tool-${tool}`, ...(keys?.split(' ').map((label) => `key-${label}`) ?? []));
    },
    async captureScreen(name: string) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: `preview/${name}.jpeg`, quality: 88 });
    },
  };
}

async function captureCalculators(page: Page): Promise<void> {
  const { captureScreen, openTool, pressButton, pressControls } = createControls(page);
  await openTool('dilution', '1 M 1 µM 1 0 0 µL');
  await captureScreen('dilution-plan');
  await pressButton('Reset');
  await openTool('dilution', '1 0 mM 1 mM 1');
  await captureScreen('dilution');
  await openTool('serialDilution', '1 0 mM 3 × 2 0 0 µL 8 Done');
  await captureScreen('serial-dilution');
  await openTool('masterMix', '9 6');
  await pressButton(/2× qPCR/);
  await captureScreen('master-mix');
  await openTool('solution', '. 5 M 1 0 0 mL 5 8 . 4 4 g/mol');
  await captureScreen('solution');
  await openTool('cellCount');
  for (const liveCount of [48, 53, 47, 52]) {
    await pressButton('Live', liveCount);
    await pressButton('Dead', 2);
    await pressButton('Next square');
  }
  await captureScreen('cell-count');
  await pressButton('Save');
  await openTool('seeding', '8 0 0 0 Done');
  await captureScreen('seeding');
  await pressControls('tab-calculate');
  await captureScreen('calculate');
}

async function captureBenchScreens(page: Page): Promise<void> {
  const { captureScreen, pressButton, pressControls } = createControls(page);
  await pressControls('tab-timers');
  await pressButton(/^Wash \d/);
  await page.clock.fastForward(95_000);
  await pressButton(/^Spin \d/);
  await page.clock.fastForward(17_000);
  await captureScreen('timers');
  await pressControls('tab-protocols');
  await pressButton(new RegExp(WESTERN_BLOT.title));
  await pressButton('Start run');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await page.clock.fastForward(1000);
    await pressButton('Next');
  }
  await captureScreen('run');
  await page.goto('/');
  await pressControls('tab-protocols');
  await captureScreen('protocols');
  await pressControls('tab-settings');
  await captureScreen('settings');
}

async function captureScreenshots(browser: Browser, baseURL: string): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: DESKTOP_SIZE,
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  const { captureScreen, pressButton } = createControls(page);
  await page.clock.install({ time: '2027-01-07T14:20:00Z' });

  await page.goto('/desktop/index.html');
  const stepLines = WESTERN_BLOT.steps.map(({ index, text }) => `${index + 1}. ${text}`);
  await page.getByTestId('protocol-text').fill([WESTERN_BLOT.title, '', ...stepLines].join('\n'));
  await captureScreen('desktop');

  await page.goto('/');
  await pressButton('Add sample protocols');
  await page.setViewportSize(PHONE_SIZE);
  await captureCalculators(page);
  await captureBenchScreens(page);
}

void withExportedApp(captureScreenshots);
