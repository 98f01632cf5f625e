import type { FormInputs, InputPatch } from '@/lib/form/field';
import { readField } from '@/lib/form/readField';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';

import type { SquareTally } from './cellCount';
import { DEFAULT_SQUARE_COUNT, MAX_SQUARE_COUNT, SQUARE_COUNT_FIELD } from './cellCountForm';

export type CellKind = keyof SquareTally;

export interface DraftSquare extends SquareTally {
  index: number;
  /** It has been the current square. */
  isReached: boolean;
  /** It has a tap, or was completed with Next square. */
  isCounted: boolean;
}

/** The count in progress. It is part of the tool's stored inputs, with each square's taps in order, such as `LLDL`. */
export interface CountDraft {
  squares: DraftSquare[];
  currentIndex: number;
  /** Counted squares beyond the number of squares. They are kept, and count again once that number is raised. */
  excludedSquares: DraftSquare[];
}

const TAP_CODES: Record<CellKind, string> = { live: 'L', dead: 'D' };
const SQUARE_INDEXES = Array.from({ length: MAX_SQUARE_COUNT }, (_, index) => index);

const getTapsKey = (index: number) => `square-${index}.taps`;
const getStateKey = (index: number) => `square-${index}.state`;

function readSquare(inputs: FormInputs, index: number): DraftSquare {
  const taps = inputs[getTapsKey(index)] ?? '';
  const state = inputs[getStateKey(index)];
  const dead = taps.replaceAll(TAP_CODES.live, '').length;
  return {
    index,
    live: taps.length - dead,
    dead,
    isReached: index === 0 || state !== undefined,
    isCounted: taps !== '' || state === 'completed',
  };
}

export const readCountDraft = memoizeByIdentity((inputs: FormInputs): CountDraft => {
  const squares = SQUARE_INDEXES.map((index) => readSquare(inputs, index));
  const reading = readField(inputs, SQUARE_COUNT_FIELD);
  const squareCount =
    reading.status === 'valid'
      ? reading.quantity.value.valueOf()
      : Math.max(DEFAULT_SQUARE_COUNT, squares.findLastIndex(({ isReached }) => isReached) + 1);
  return {
    squares: squares.slice(0, squareCount),
    currentIndex: Math.min(SQUARE_INDEXES[Number(inputs.currentSquare)] ?? 0, squareCount - 1),
    excludedSquares: squares.slice(squareCount).filter(({ isCounted }) => isCounted),
  };
});

/** Returns the indexes of the squares that were reached but have no tap and were not completed. */
export function listUntappedSquares(inputs: FormInputs): number[] {
  const { squares, currentIndex } = readCountDraft(inputs);
  return squares
    .filter(({ index, isReached, isCounted }) => (isReached || index === currentIndex) && !isCounted)
    .map(({ index }) => index);
}

export function createTapPatch(inputs: FormInputs, kind: CellKind): InputPatch {
  const key = getTapsKey(readCountDraft(inputs).currentIndex);
  return { [key]: (inputs[key] ?? '') + TAP_CODES[kind] };
}

/** Removes the last tap of the current square. Without a tap, it reopens a square that was completed empty. */
export function createUndoPatch(inputs: FormInputs): InputPatch {
  const { currentIndex } = readCountDraft(inputs);
  const taps = inputs[getTapsKey(currentIndex)];
  return taps
    ? { [getTapsKey(currentIndex)]: taps.slice(0, -1) }
    : { [getStateKey(currentIndex)]: 'reached' };
}

export function createSelectionPatch(inputs: FormInputs, index: number): InputPatch {
  return { currentSquare: String(index), [getStateKey(index)]: inputs[getStateKey(index)] ?? 'reached' };
}

export function createCompletionPatch(indexes: readonly number[]): InputPatch {
  return Object.fromEntries(indexes.map((index) => [getStateKey(index), 'completed']));
}

/** Completes the current square and moves to the following one, if there is one. */
export function createAdvancePatch(inputs: FormInputs): InputPatch {
  const { squares, currentIndex } = readCountDraft(inputs);
  return {
    ...createSelectionPatch(inputs, Math.min(currentIndex + 1, squares.length - 1)),
    ...createCompletionPatch([currentIndex]),
  };
}

/** Clears every square. It keeps the factors and the number of squares. */
export const NEW_COUNT_PATCH: InputPatch = Object.fromEntries(
  [
    'currentSquare',
    'savedCountId',
    ...SQUARE_INDEXES.map(getTapsKey),
    ...SQUARE_INDEXES.map(getStateKey),
  ].map((key) => [key, undefined]),
);
