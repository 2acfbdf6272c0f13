import { test as base, type BrowserContext, type Page } from '@playwright/test';

import { type DevServer, startDevServer } from './devServer';

export { expect } from '@playwright/test';

/** Every test starts at 9:41 AM EDT on Saturday, 17 July 2027, on the server and in the browser. */
const START_TIME = '2027-07-17T13:41:00Z';

async function connectToServer(context: BrowserContext, server: DevServer) {
  await context.clock.install({ time: START_TIME });
  await context.addInitScript((apiUrl) => localStorage.setItem('dev.apiUrl', apiUrl), server.url);
}

type TestFixtures = {
  /** Runs before every test and its hooks. */
  serverReset: void;
  /** Opens the app on another device, with storage of its own. */
  openDevice: () => Promise<Page>;
  /** Moves the clocks of the server and of every device to an ISO 8601 time. */
  setTime: (time: string) => Promise<void>;
};

/** Each worker has its own server, so a test can move its clock and fail its providers. */
export const test = base.extend<TestFixtures, { server: DevServer }>({
  server: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  baseURL: async ({}, provide) => provide(process.env.PREVIEW_URL),
  serverReset: [
    async ({ server }, provide) => {
      await server.api.put('/dev/clock', { data: { now: START_TIME } });
      await server.api.post('/dev/providers/reset');
      await provide();
    },
    { auto: true },
  ],
  context: async ({ context, server }, provide) => {
    await connectToServer(context, server);
    await provide(context);
  },
  openDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await connectToServer(context, server);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  setTime: async ({ browser, server }, provide) => {
    await provide(async (time) => {
      await server.api.put('/dev/clock', { data: { now: time } });
      for (const context of browser.contexts()) {
        await context.clock.setSystemTime(time);
        // Fires the app's once-a-minute timer.
        await context.clock.fastForward('01:00');
      }
    });
  },
});

/** Switches airplane mode. The app's own files still load, as those of an installed app do. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  await page.context().route(`${process.env.PREVIEW_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const contentType = response.headers.get('content-type') ?? undefined;
    await route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
  });
  // Chromium treats a page that was served this way as public, and would keep it from reaching loopback.
  await page.context().grantPermissions(['local-network-access'], { origin: process.env.PREVIEW_URL });
  await page.context().setOffline(isEnabled);
}
