import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';
import { PHONE } from './test/browser/phone';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 120_000,
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: chromiumOptions(),
  },
});
