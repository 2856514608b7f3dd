import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/findChromium";

const port = process.env.PORT ?? "5174";

const screenshotProjects = (["dark", "light"] as const).flatMap((colorScheme) =>
  [
    { width: 390, height: 780 },
    { width: 320, height: 568 },
  ].map((viewport) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: "__tests__/screenshots",
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig<{ fontScale: number }>({
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    colorScheme: "dark",
    viewport: { width: 390, height: 780 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "__tests__/e2e" },
    { name: "timings", testDir: "benchmarks", testMatch: "*.timing.ts", timeout: 300_000 },
    ...screenshotProjects,
    {
      name: "screenshots-large-text",
      testDir: "__tests__/screenshots",
      use: { colorScheme: "light", deviceScaleFactor: 2, fontScale: 1.3 },
    },
  ],
  webServer: {
    command: "npm run dev:preview",
    env: { PORT: port },
    // This URL answers only when the bundle has been built.
    url: `http://127.0.0.1:${port}/dev/preview/entry.bundle?platform=web&dev=false&minify=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
