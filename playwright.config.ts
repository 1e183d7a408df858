import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/findChromium";

const port = Number(process.env.PORT ?? 8090);

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/playwright",
  reporter: "list",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts" },
    { name: "timings", testMatch: "*.timings.ts", timeout: 600_000 },
  ],
  webServer: { command: `sirv dev/build --quiet --host 127.0.0.1 --port ${port}`, port },
});
