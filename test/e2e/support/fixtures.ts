import { test as base, expect } from '@playwright/test';

/** Every test fails on a console error, an uncaught exception, or a request to anything but the local server. */
export const test = base.extend({
  faultMonitor: [
    async ({ context, baseURL }, runTest) => {
      const faults = [];
      await context.route(
        (url) => /^(http|ws)s?:$/.test(url.protocol) && url.origin !== baseURL,
        (route) => {
          faults.push(`Non-local request: ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      context.on('weberror', (webError) => faults.push(webError.error().stack));
      await runTest(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
