import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/web/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only bound a failing test. They allow for a machine whose cores are all busy.
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    // English, with kilometres and euros.
    locale: 'en-IE',
    timezoneId: 'UTC',
    // The service worker downloads the whole site, so only the tests that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
