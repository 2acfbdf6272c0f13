import { defineConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    hasTouch: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--font-render-hinting=none', '--disable-quic'],
      env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'e2e/support/fonts.conf') },
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 180_000, use: { deviceScaleFactor: 2 } },
  ],
});
