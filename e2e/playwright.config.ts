import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { BUILD_DIRECTORY } from '../dev/paths';
import { getLaunchOptions } from './support/chromium';
import { VIEWPORTS } from './support/viewports';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(BUILD_DIRECTORY, 'test-results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS['390'],
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: './tests' },
    {
      name: 'screenshots',
      testDir: './screenshots',
      testMatch: '*.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
    {
      name: 'benchmarks',
      testDir: './benchmarks',
      testMatch: '*.ts',
      testIgnore: '**/support/**',
      timeout: 600_000,
    },
  ],
});
