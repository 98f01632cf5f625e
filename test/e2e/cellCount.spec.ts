import {
  expectCopiedResult,
  expectResults,
  fillFields,
  openTool,
  pressButton,
  pressKeys,
  readCollection,
  recordDeviceEvents,
  setTextScale,
} from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expectRangeError, reopenTool } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

const getPadBounds = (page, name) => page.getByRole('button', { name, exact: true }).boundingBox();

async function getPadCenter(page, name) {
  const { x, y, width, height } = await getPadBounds(page, name);
  return { x: x + width / 2, y: y + height / 2 };
}

async function countCells(page, liveCount, deadCount = 0) {
  for (const [name, tapCount] of Object.entries({ Live: liveCount, Dead: deadCount })) {
    const { x, y } = await getPadCenter(page, name);
    for (let index = 0; index < tapCount; index += 1) await page.mouse.click(x, y);
  }
}

function expectCurrentSquare(page, expectedName) {
  return expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedName);
}

test.beforeEach(({ page }) => openTool(page, 'cellCount'));

test('Acceptance 6: Cell count', async ({ page }) => {
  await expectResults(page, { cellsPerMl: '—', viabilityPct: '—' });
  await expect(page.getByTestId('input-dilutionFactor')).toHaveValue('2');
  await auditScreen(page, 'count-empty');
  for (let index = 0; index < 4; index += 1) {
    await countCells(page, 50, 2);
    await pressButton(page, 'Next square');
  }
  await expectResults(page, { cellsPerMl: '1.00 × 10⁶ cells/mL', viabilityPct: '96.2%' });
  await auditScreen(page, 'count-result');
});

test('Acceptance 7: Copy a result', async ({ page }) => {
  await countCells(page, 9, 1);
  await expectCopiedResult(page, 'cellsPerMl', '180000');
  await expectCopiedResult(page, 'viabilityPct', '90');
});

test('opens without keypad or tab bar, and keeps the screen awake until it is left', async ({ page }) => {
  await expect(page.getByText('10⁴ is a large (1 mm²) Neubauer square')).toBeVisible();
  await expect(page.getByTestId('key-Done')).toBeHidden();
  await expect(page.getByTestId('tab-calculate')).toBeHidden();
  const readLockEvents = await recordDeviceEvents(page, 'keepAwake');
  await pressButton(page, 'Back');
  await page.getByTestId('tool-cellCount').click();
  await expect.poll(readLockEvents).toEqual([false, true]);
});

test('goes back to a square and undoes its last tap, also after a relaunch', async ({ page }) => {
  await countCells(page, 3, 1);
  await pressButton(page, 'Next square');
  await countCells(page, 5);
  await reopenTool(page, 'cellCount', '80000 cells/mL · 88.9%');
  await expectCurrentSquare(page, 'Square 2: 5 live, 0 dead');
  await page.getByRole('radio', { name: 'Square 1' }).click();
  await pressButton(page, 'Undo');
  await expectCurrentSquare(page, 'Square 1: 3 live, 0 dead');
});

test('Save asks about an untapped square, stores a record and leads to seeding', async ({ page }) => {
  await pressButton(page, 'Save');
  await expect(page.getByText('Count some cells first')).toBeVisible();
  await countCells(page, 20, 5);
  await pressButton(page, 'Next square');
  await pressButton(page, 'Save');
  await auditScreen(page, 'count-untapped');
  await pressButton(page, 'Count as 0');
  await expect
    .poll(() => readCollection(page, 'cellCounts'))
    .toMatchObject([
      {
        squares: [
          { live: 20, dead: 5 },
          { live: 0, dead: 0 },
        ],
        cellsPerMl: 200_000,
        viabilityPct: 80,
      },
    ]);
  await auditScreen(page, 'count-saved');
  await pressButton(page, 'Seed cells');
  await expect(page.getByText(/From your count at \d\d:\d\d/)).toBeVisible();
  await pressKeys(page, ...'5000');
  await expectResults(page, { suspensionVolume: '2.64 mL' });
  await auditScreen(page, 'seeding-prefilled');
});

test('New count asks only about unsaved taps, and a saved count can be deleted', async ({ page }) => {
  await countCells(page, 2);
  await pressButton(page, 'New count');
  await auditScreen(page, 'count-discard');
  await pressButton(page, 'Discard');
  await countCells(page, 11, 1);
  await pressButton(page, 'Save');
  await pressButton(page, 'New count');
  await expectResults(page, { cellsPerMl: '—' });

  await reopenTool(page, 'cellCount', '2.20 × 10⁵ cells/mL · 91.7%');
  await pressButton(page, 'History');
  await expectResults(page, { 'saved-0-cellsPerMl': '2.20 × 10⁵ cells/mL' });
  await auditScreen(page, 'count-history');
  await page.getByRole('button', { name: 'Delete the count' }).click();
  await expect.poll(() => readCollection(page, 'cellCounts')).toEqual([]);
  await auditScreen(page, 'count-history-empty');
});

test('takes 1 to 9 squares and keeps the current one in view', async ({ page }) => {
  for (const text of ['0', '10']) await expectRangeError(page, 'squareCount', text, 'from 1 to 9');
  await fillFields(page, { squareCount: '9' });
  await auditScreen(page, 'count-keypad');
  await pressKeys(page, 'Done');
  for (let index = 0; index < 9; index += 1) {
    await countCells(page, 1);
    await pressButton(page, 'Next square');
  }
  await expectCurrentSquare(page, 'Square 9: 1 live, 0 dead');
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  await fillFields(page, { dilutionFactor: '0.5' });
  await pressKeys(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('Enter 1 (undiluted) to 10⁶');
  await auditScreen(page, 'count-invalid');
});

for (const textScale of [1, 2]) {
  test(`Live and Dead never move on a small phone at text scale ${textScale}`, async ({ page }) => {
    await pressButton(page, 'Back');
    await page.setViewportSize({ width: 360, height: 640 });
    await setTextScale(page, textScale);
    await page.getByTestId('tool-cellCount').click();
    await expect(page.getByTestId('input-squareCount')).toBeInViewport({ ratio: 1 });
    const getBounds = () => Promise.all(['Live', 'Dead'].map((name) => getPadBounds(page, name)));
    const expectedBounds = await getBounds();
    for (const changeState of [
      () => countCells(page, 12, 1),
      () => fillFields(page, { squareCount: '9', squareFactor: '10,000' }),
      () => fillFields(page, { squareFactor: 'abc' }),
      () => pressKeys(page, 'Done'),
      () => fillFields(page, { squareFactor: '1e4' }),
      () => pressKeys(page, 'Done'),
      () => pressButton(page, 'Save'),
    ]) {
      await changeState();
      expect(await getBounds()).toEqual(expectedBounds);
    }
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  /** Returns the two pads' touch points, and a function that dispatches a touch event for some of them. */
  async function connectTouchScreen(page) {
    const session = await page.context().newCDPSession(page);
    const live = { id: 0, ...(await getPadCenter(page, 'Live')) };
    const dead = { id: 1, ...(await getPadCenter(page, 'Dead')) };
    const dispatchTouch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return { live, dead, dispatchTouch };
  }

  test('counts every tap at 10 taps a second', async ({ page }) => {
    const { live, dispatchTouch } = await connectTouchScreen(page);
    const pendingEvents = [];
    for (let index = 0; index < 30; index += 1) {
      pendingEvents.push(dispatchTouch('touchStart', live), dispatchTouch('touchEnd'));
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    await Promise.all(pendingEvents);
    await expectCurrentSquare(page, 'Square 1: 30 live, 0 dead');
  });

  test('counts the overlapping taps of two thumbs, each with its own haptic', async ({ page }) => {
    const { live, dead, dispatchTouch } = await connectTouchScreen(page);
    const readHaptics = await recordDeviceEvents(page, 'haptic');
    const secondLive = { ...live, id: 1, y: live.y + 60 };
    for (const [first, second] of [
      [live, dead],
      [dead, live],
      [live, secondLive],
    ]) {
      await dispatchTouch('touchStart', first);
      await dispatchTouch('touchStart', first, second);
      await dispatchTouch('touchEnd', first);
      await dispatchTouch('touchStart', second, first);
      await dispatchTouch('touchEnd');
    }
    await expectCurrentSquare(page, 'Square 1: 6 live, 3 dead');
    expect((await readHaptics()).slice(0, 3)).toEqual(['light', 'heavy', 'light']);
  });

  test('counts a tap while the other thumb rests on a pad, and a tap that slides', async ({ page }) => {
    const { live, dead, dispatchTouch } = await connectTouchScreen(page);
    await dispatchTouch('touchStart', live);
    await page.waitForTimeout(700);
    await dispatchTouch('touchStart', live, dead);
    await dispatchTouch('touchMove', live, { ...dead, y: dead.y + 50 });
    await dispatchTouch('touchEnd');
    await expectCurrentSquare(page, 'Square 1: 1 live, 1 dead');
  });
});
