import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const BASE_URL = `http://127.0.0.1:${process.env.RCT_METRO_PORT ?? 8081}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev -- --no-interactive',
    // Polling the bundle URL makes the cold build part of server start-up.
    url: `${BASE_URL}/dev/index.bundle?platform=web&dev=true`,
    timeout: 600_000,
    reuseExistingServer: true,
  },
});
