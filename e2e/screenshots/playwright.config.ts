import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../screenshots/failures',
  timeout: 600_000,
  use: { ...testConfig.use, actionTimeout: 45_000, navigationTimeout: 120_000 },
  webServer: testConfig.webServer && { ...testConfig.webServer, cwd: '../..' },
});
