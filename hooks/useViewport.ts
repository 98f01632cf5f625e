import { createContext, useContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Viewport {
  /** Size of the app's root view, which is smaller than the window in the dev entry. */
  width: number;
  height: number;
  /** Content falls into two columns. */
  isWide: boolean;
}

export const ViewportContext = createContext<Viewport | null>(null);
export const TextScaleContext = createContext(1);

export function useViewport(): Viewport {
  return useRequiredContext(ViewportContext, 'ViewportContext');
}

/** Returns the system text size as a multiple of the default. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** Returns whether text is large enough that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useTextScale() > 1.3;
}
