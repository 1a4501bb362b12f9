import { FakeServer } from '@dev/fakeServer/FakeServer';
import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { createContextOptions, type DeviceOptions } from './device';
import { createFakeTestServer } from './fakeTestServer';
import { realTestServer, resetRealTestServer } from './realTestServer';
import type { TestServer } from './testServer';

export interface ServerOptions {
  serverKind: 'real' | 'fake';
}

interface Fixtures {
  server: TestServer;
  /** Opens the app at `path` on a new device. Each call has storage of its own. */
  openApp(path: string, options?: DeviceOptions): Promise<Page>;
}

export const test = baseTest.extend<ServerOptions & Fixtures>({
  serverKind: ['real', { option: true }],

  server: async ({ serverKind }, use) => {
    if (serverKind === 'real') {
      await use(realTestServer);
      await resetRealTestServer();
      return;
    }
    const fakeServer = new FakeServer();
    await fakeServer.start();
    await use(createFakeTestServer(fakeServer));
    await fakeServer.stop();
  },

  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (path, options = {}) => {
      const context = await browser.newContext(createContextOptions(options));
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
