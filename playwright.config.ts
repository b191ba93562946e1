import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/chromium';
import { phone } from './test/browser/support/sizes';

const port = Number(process.env.PORT ?? 8090);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // APP_URL names an app that is already running, such as that of `npm run dev`.
    baseURL: process.env.APP_URL ?? `http://localhost:${port}`,
    viewport: phone,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // With no GPU, Skia draws several times faster on the CPU than through emulated WebGL.
    launchOptions: { executablePath: findChromium(), args: ['--disable-3d-apis'] },
  },
  webServer: process.env.APP_URL
    ? undefined
    : { command: `npm run build -w test/dev && sirv test/dev/dist --quiet --port ${port}`, port, timeout: 600_000 },
});
