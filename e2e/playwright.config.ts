import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./support/chromium";

/** A test's page lives too briefly to repay an emulated GPU, or compiling all its code ahead. */
const QUICK_START = [
  "--disable-gpu",
  "--disable-software-rasterizer",
  "--disable-blink-features=JavaScriptCompileHintsMagicRuntime",
];

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  forbidOnly: true,
  // More than the cores, since some tests wait out a timeout.
  workers: availableParallelism() + 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: launchOptions(QUICK_START),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
