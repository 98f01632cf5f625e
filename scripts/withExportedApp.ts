import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type Browser, chromium } from '@playwright/test';
import sirv from 'sirv';

import { chromiumOptions } from './chromiumOptions';

/** Serves `dev/dist` on a loopback port and runs `task` with a browser. Requires a previous `npm run build:web`. */
export async function withExportedApp(
  task: (browser: Browser, baseURL: string) => Promise<void>,
): Promise<void> {
  const server = createServer(sirv('dev/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch(chromiumOptions);
  try {
    await task(browser, `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    await browser.close();
    server.close();
  }
}
