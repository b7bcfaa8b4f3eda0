import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'tests',
  testMatch: '*.spec.ts',
  globalSetup: './tests/support/buildProduct.mjs',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    launchOptions: {
      // The global set-up finds one if it is not given.
      executablePath: process.env.CHROMIUM_PATH,
      // No journey can reach another machine. lan.test is this one, seen as a phone on the local network sees it.
      args: ['--host-resolver-rules=MAP lan.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
    // A worker's requests escape `page.route`. offline.spec.ts turns it on.
    serviceWorkers: 'block',
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'Africa/Kinshasa',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
