import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  // The tests share one database, which is emptied before each of them.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // The map needs WebGL, which a machine without a GPU has only through SwiftShader.
      args: ['--use-angle=swiftshader-webgl', '--enable-unsafe-swiftshader'],
    },
  },
});
