import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  APP_PORT,
  CHROMIUM_PATH,
  DATABASE_URL,
  TIME_ZONE,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/capture.ts' },
  ],
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: [
    {
      command: 'npm run dev --prefix backend',
      url: `http://localhost:${API_PORT}/health`,
      env: { PORT: API_PORT, DATABASE_URL },
      reuseExistingServer: !process.env.CI,
      timeout: 240_000,
    },
    {
      command: `expo start dev --port ${APP_PORT}`,
      url: `http://localhost:${APP_PORT}/dev/index.ts.bundle?platform=web&dev=true&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 240_000,
    },
  ],
});
