import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";
import {
  apiPort,
  apiUrl,
  databaseUrl,
  isSmallScreen,
  previewPort,
  previewUrl,
  redisUrl,
  timeZone,
} from "./e2e/support/environment";

// Covers a Go build and a Metro bundle with empty caches.
const STARTUP_TIMEOUT_MS = 900_000;

export default defineConfig({
  testDir: "e2e",
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when it is retried is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // The default is half of the cores, which leaves one of two idle.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: isSmallScreen ? { width: 320, height: 568 } : { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: timeZone,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testIgnore: "screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      timeout: 180_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: [
    {
      name: "server",
      command: "go run ./dev",
      cwd: "apps/server",
      env: {
        PORT: apiPort,
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: "6",
        REDIS_URL: redisUrl,
        LOG_LEVEL: "warn",
      },
      url: `${apiUrl}/ready`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: "preview",
      command: `npx tsx scripts/export-preview.ts && npx expo serve dev/preview/dist --port ${previewPort}`,
      url: previewUrl,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
