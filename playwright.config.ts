import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const port = Number(process.env.PREVIEW_PORT ?? 8082);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  globalSetup: './test/support/compilePreview.ts',
  timeout: 180_000,
  // The browser can take this long to encode a camera's photo on a busy machine.
  expect: { timeout: 60_000 },
  workers: 1,
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 1.5 } },
    { name: 'benchmarks', testDir: 'test/benchmarks', testMatch: '*.spec.ts', timeout: 1_800_000 },
  ],
  webServer: {
    command: `npx expo start dev --port ${port} ${process.env.PREVIEW_OPTIONS ?? ''}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
