import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./support/chromium";

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  forbidOnly: true,
  // One more than the cores, since some tests wait out a timeout.
  workers: availableParallelism() + 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
