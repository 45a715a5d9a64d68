import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';
import { stack } from './e2e/support/stack';

// A closing sheet would otherwise match locators for the length of its exit animation.
const REDUCED_MOTION = { contextOptions: { reducedMotion: 'reduce' } } as const;

export default defineConfig({
  outputDir: 'out/playwright',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: stack.webUrl,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Chicago',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**', use: REDUCED_MOTION },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000, use: REDUCED_MOTION },
  ],
  webServer: {
    command: 'npm run --silent e2e:stack',
    url: `${stack.webUrl}/api/health`,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
