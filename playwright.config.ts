import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './tests/support/browser/chromium-path';

export default defineConfig<{ hasSampleData: boolean; shouldSaveScreenshots: boolean }>({
  globalSetup: './tests/support/browser/global-setup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Playwright's default arguments already turn off background networking, sync and updates.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance' },
    {
      name: 'screen-states',
      testDir: 'tests/screen-states',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'write-controls',
      testDir: 'tests/write-controls',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: 'tests/screen-states',
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: 2,
        shouldSaveScreenshots: true,
      },
    },
    { name: 'bench', testDir: 'tests/bench', timeout: 900_000, use: { hasSampleData: true } },
  ],
});
