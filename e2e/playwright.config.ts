import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./support/chromium";

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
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
