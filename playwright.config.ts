import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const width = Number(process.env.PREVIEW_WIDTH ?? 390);
const baseURL = `http://127.0.0.1:${port}`;

const phoneOptions = {
  baseURL,
  viewport: { width, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};

// Playwright has no server per project, and the document tests run without a preview build.
const isDocumentsRun = process.argv.includes('--project=documents');

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Number(process.env.PREVIEW_WORKERS ?? 2),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts', use: phoneOptions },
    {
      name: 'screenshots',
      testDir: 'test/e2e',
      testMatch: 'captureScreenshots.ts',
      use: { ...phoneOptions, deviceScaleFactor: Number(process.env.PREVIEW_SCALE ?? 1) },
    },
    { name: 'timings', testDir: 'dev/bench', testMatch: 'timeScreens.ts', use: phoneOptions },
    { name: 'documents', testDir: 'test/documents', testMatch: '*.spec.ts' },
  ],
  webServer: isDocumentsRun
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --etag --host 127.0.0.1 --port ${port}`,
        url: baseURL,
      },
});
