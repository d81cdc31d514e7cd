import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const EXPORT_PORT = 8082;

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the export in `dev/dist`. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npx expo serve dev/dist --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      },
});
