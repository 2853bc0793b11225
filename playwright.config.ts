import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium';

const SCREENS = { testDir: 'test/screens', testMatch: '*.screens.ts', timeout: 600_000 };

export default defineConfig<{ audit: 'ltr' | 'rtl' }>({
  globalSetup: './test/support/browser/prepare.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A page kept in this cache can hold the database's files, so the tests must meet it too.
      ignoreDefaultArgs: ['--disable-back-forward-cache'],
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screens', ...SCREENS },
    { name: 'audit', ...SCREENS, use: { audit: 'ltr' } },
    { name: 'audit-rtl', ...SCREENS, use: { audit: 'rtl', locale: 'ar-MA' } },
  ],
});
