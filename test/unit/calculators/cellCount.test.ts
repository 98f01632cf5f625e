import { listUntappedSquares, readCountDraft } from '@/lib/calculators/cellCount/countDraft';
import { isCountSaved } from '@/lib/calculators/cellCount/countRecord';
import { describeCountWarning } from '@/lib/calculators/cellCount/describeCellCount';
import { evaluateCellCount } from '@/lib/calculators/cellCount/evaluateCellCount';
import { getPrefillTimestamp } from '@/lib/calculators/seeding/countPrefill';

import { flushPromises } from '../../fakes/createFakeServices';
import { launchApp } from '../launchApp';
import { expectPublishedValues, getReferenceCases } from './referenceCases';

let app;
let counter;

const getSource = (tool = 'cellCount') => app.stores.calculators.getInputSource(tool);
const getInputs = () => getSource().getInputs();
const getCellsPerMl = () => evaluateCellCount(getInputs()).cellsPerMl.valueOf();

function countSquares(...squares) {
  for (const { live = 0, dead = 0 } of squares) {
    [...Array(live).fill('live'), ...Array(dead).fill('dead')].forEach(counter.countCell);
    app.services.clock.advanceTime(1000);
    counter.advanceSquare();
  }
}

beforeEach(async () => {
  app = await launchApp();
  counter = app.stores.cellCounter;
});

test.each(getReferenceCases('cellCount'))('matches the published answer of $id', ({ inputs, expected }) => {
  const { squares, ...factors } = inputs;
  getSource().updateInputs({ ...factors, squareCount: String(squares.length) });
  countSquares(...squares);
  expectPublishedValues(evaluateCellCount(getInputs()), expected);
});

test('a completed empty square counts as 0, and one that is only reached does not count', () => {
  countSquares({ live: 10 });
  expect([getCellsPerMl(), listUntappedSquares(getInputs())]).toEqual([200_000, [1]]);
  countSquares({});
  expect([getCellsPerMl(), listUntappedSquares(getInputs())]).toEqual([100_000, [2]]);
});

test('advancing from the last square completes it and adds none', () => {
  countSquares({ live: 8 }, {}, {}, {}, {});
  expect([getCellsPerMl(), readCountDraft(getInputs()).currentIndex]).toEqual([40_000, 3]);
});

test('a second advance within 400 ms is ignored unless a cell was tapped in between', () => {
  const advanceAfter = (delayMs) => {
    app.services.clock.advanceTime(delayMs);
    counter.advanceSquare();
    return readCountDraft(getInputs()).currentIndex;
  };
  expect([0, 399, 1].map(advanceAfter)).toEqual([1, 1, 2]);
  counter.countCell('live');
  expect(advanceAfter(0)).toBe(3);
});

test('no cells give no result, and only dead cells give zero', () => {
  countSquares({});
  expect(evaluateCellCount(getInputs()).status).toBe('noCells');
  countSquares({ dead: 3 });
  expect([getCellsPerMl(), evaluateCellCount(getInputs()).viabilityPct.valueOf()]).toEqual([0, 0]);
});

test('undo removes taps in reverse order after a kill, and only from the current square', async () => {
  countSquares({ live: 2 });
  ['dead', 'live', 'dead'].forEach(counter.countCell);
  await flushPromises();
  app = await app.relaunchApp();
  app.stores.cellCounter.undoTap();
  app.stores.cellCounter.undoTap();
  expect(evaluateCellCount(getInputs()).squares[1]).toEqual({ live: 0, dead: 1 });
  app.stores.cellCounter.undoTap();
  app.stores.cellCounter.undoTap();
  expect(evaluateCellCount(getInputs()).squares).toEqual([{ live: 2, dead: 0 }]);
});

test('undo reopens a square that was completed empty', () => {
  countSquares({ live: 10 }, {});
  counter.selectSquare(1);
  counter.undoTap();
  expect(getCellsPerMl()).toBe(200_000);
});

test('lowering the number of squares reports the excluded ones and loses no tap', () => {
  countSquares({ live: 10 }, { live: 30 });
  getSource().updateInputs({ squareCount: '1' });
  expect(getCellsPerMl()).toBe(200_000);
  expect(describeCountWarning(readCountDraft(getInputs()))).toContain('Leaves out 1 square');
  getSource().updateInputs({ squareCount: '5' });
  expect(getCellsPerMl()).toBe(400_000);
});

test('a count is saved until it changes or its record is deleted', () => {
  const isSaved = () => isCountSaved(getInputs(), app.stores.cellCounts.getState().records);
  countSquares({ live: 10 });
  for (const changeCount of [
    () => counter.countCell('dead'),
    () => getSource().updateInputs({ dilutionFactor: '4' }),
    () => app.stores.cellCounts.removeRecords(() => true),
  ]) {
    counter.saveCount();
    expect(isSaved()).toBe(true);
    changeCount();
    expect(isSaved()).toBe(false);
  }
});

test('seeding takes the newest count until it is edited, and again after a newer count or Reset', () => {
  const seeding = getSource('seeding');
  const readPrefill = () => [seeding.getInputs().cellsPerMl, getPrefillTimestamp(seeding.getInputs())];
  const getNewestTimestamp = () => app.stores.cellCounts.getState().records.at(-1).createdAt;
  countSquares({ live: 50 });
  counter.saveCount();
  expect(readPrefill()).toEqual(['1.00 × 10⁶', getNewestTimestamp()]);
  countSquares({ live: 50 }, { live: 55 });
  for (const restorePrefill of [counter.saveCount, seeding.resetInputs]) {
    seeding.updateInputs({ cellsPerMl: '5e5' });
    expect(readPrefill()).toEqual(['5e5', undefined]);
    restorePrefill();
    expect(readPrefill()).toEqual(['1.03333 × 10⁶', getNewestTimestamp()]);
  }
});
