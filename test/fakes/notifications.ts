/** `options.device` is state that outlives the app's process. */
export function createFakeNotifications(_options) {
  return { getPermission: async () => 'granted', requestPermission: async () => 'granted' };
}
