import { useIsKeypadOpen } from './useForm';
import { useTextScale, useViewport } from './useViewport';

/** The limit on the system text size in the part of a result card that stays in view above the keypad. */
export const SUMMARY_MAX_SCALE = 1.25;

const SUMMARY_HEIGHT = 134;
const CARD_PADDING = 16;
const SCREEN_MARGIN = 16;

/** Returns whether the result shares a phone's screen with the keypad, and so shows its summary alone. */
export function useIsResultCollapsed(): boolean {
  const isKeypadOpen = useIsKeypadOpen();
  return !useViewport().isWide && isKeypadOpen;
}

/** Returns the height that every state of a result summary has, so that the fields below it stay in position. */
export function useSummaryHeight(): number {
  return SUMMARY_HEIGHT * Math.max(1, Math.min(useTextScale(), SUMMARY_MAX_SCALE));
}

/** Returns the width inside a result card. */
export function useResultWidth(): number {
  const { width, isWide } = useViewport();
  return (isWide ? width / 2 - SCREEN_MARGIN : width - 2 * SCREEN_MARGIN) - 2 * CARD_PADDING;
}
