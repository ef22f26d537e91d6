import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './bench/chromiumOptions';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: 'build/browser-tests',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 4,
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 412, height: 915 },
    locale: 'en-US',
    actionTimeout: 30_000,
  },
});
