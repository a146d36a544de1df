import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/findChromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/startServers.ts",
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    viewport: { width: 390, height: 844 },
    locale: "en-AU",
    timezoneId: "Australia/Melbourne",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "acceptance", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts", use: { deviceScaleFactor: 2 } },
    { name: "timings", testMatch: "*.timings.ts" },
  ],
});
