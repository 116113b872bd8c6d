import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/findChromium';
import './e2e/support/preloadServer';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/exportWebApp.ts',
  outputDir: 'test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
