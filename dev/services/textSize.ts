import { createStore } from 'zustand/vanilla';

import type { TextSizeService } from '@/services/textSize';

const DEFAULT_ROOT_FONT_SIZE = 16;

const measureScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

const store = createStore(() => ({ scale: measureScale() }));

// An element of 1rem reports every change of the root font size, whatever its source.
const probeElement = document.createElement('div');
probeElement.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
new ResizeObserver(() => store.setState({ scale: measureScale() })).observe(
  document.body.appendChild(probeElement),
);

/** The page's root font size stands in for the system text size. */
export const browserTextSize: TextSizeService = {
  getScale: () => store.getState().scale,
  subscribe: store.subscribe,
};
