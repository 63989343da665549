import { defineConfig } from '@playwright/test';
import { findChromium } from './tools/preview/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8099);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  // The map is drawn in software here, which takes every core that it can get.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Parliament Hill, in the bundled area.
    geolocation: { latitude: 51.5596, longitude: -0.1598, accuracy: 5 },
    permissions: ['geolocation'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npm run -s preview -- --port ${port}`, url: baseURL, timeout: 900_000 },
});
