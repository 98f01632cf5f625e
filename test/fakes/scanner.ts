export function createFakeScanner() {
  return { requestPermission: async () => 'granted' };
}
