import { createContext, type RefObject, useContext, useEffect, useState } from 'react';
import type { View } from 'react-native';

import { useViewport } from './useViewport';

export const SCROLL_STEP = 100;
/** A list of ordinary length is never measured. */
const UNMEASURED_ROW_COUNT = 6;

/** The offset of the enclosing scroll view, in multiples of `SCROLL_STEP`. */
export const ScrollStepContext = createContext(0);

/** Returns whether row `index` of a list is among its first rows, or within `margin` points of the screen. */
export function useIsRowInView(rowRef: RefObject<View | null>, index: number, margin: number): boolean {
  const scrollStep = useContext(ScrollStepContext);
  const viewport = useViewport();
  const [isInView, setIsInView] = useState(false);
  const isMeasured = index >= UNMEASURED_ROW_COUNT;
  useEffect(() => {
    if (!isMeasured) return;
    rowRef.current?.measureInWindow((_left, top, _width, height) =>
      setIsInView(top + height > -margin && top < viewport.height + margin),
    );
  }, [rowRef, isMeasured, margin, scrollStep, viewport]);
  return isInView || !isMeasured;
}
