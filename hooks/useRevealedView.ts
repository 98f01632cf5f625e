import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Keeps a view visible in a scrolling layout until the returned function is called. */
export const RevealViewContext = createContext<((view: View) => () => void) | null>(null);

/** Returns the ref of a view that is kept visible while `isFocused`. A change of `isExpanded` reveals it again. */
export function useRevealedView(isFocused: boolean, isExpanded = false): RefObject<View | null> {
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  useEffect(
    () => (isFocused && viewRef.current ? revealView?.(viewRef.current) : undefined),
    [isFocused, isExpanded, revealView],
  );
  return viewRef;
}
