import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { VIEWPORTS } from './e2e/support/viewports';

const BASE_URL = 'http://localhost:8081';

// Playwright empties its output directory at the start, so concurrent runs each need their own.
// Workers inherit the variable from the main process.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  workers: 1,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The first test waits for Metro's first bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: VIEWPORTS.phone,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${BASE_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
