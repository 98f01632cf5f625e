/** `options.device` is state that outlives the app's process. */
export function createFakeLiveActivity(_options) {
  return { getPendingEvents: () => [] };
}
