/** Spread on a view whose controls act on the focused input. In a browser, pressing one would otherwise blur it. */
export const FOCUS_RETENTION_PROPS = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};
