import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const HOST = '127.0.0.1';
const PORT = 8123;
const BASE_URL = `http://${HOST}:${PORT}`;

/** Relative to dev/. */
const BUILD_DIRECTORY = '.expo/e2e';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    // Reduced motion keeps an animation from being measured or captured halfway.
    {
      name: 'accessibility',
      testDir: 'e2e/accessibility',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: [
      `npx expo export --platform web --output-dir ${BUILD_DIRECTORY} dev`,
      `npx http-server dev/${BUILD_DIRECTORY} -a ${HOST} -p ${PORT} --silent`,
    ].join(' && '),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: BASE_URL,
    timeout: 300_000,
  },
});
