import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    port,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
