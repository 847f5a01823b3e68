import { existsSync } from "node:fs";
import { chromium, type LaunchOptions } from "@playwright/test";
import which from "which";

/** The headless shell comes first, since it opens a new profile fastest. */
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** The `CHROMIUM` setting, else a browser on PATH, else Playwright's own if it is installed. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM) return process.env.CHROMIUM;
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return onPath ?? [chromium.executablePath()].find(existsSync);
}

/** A full Chromium loads its address bar's pages for every profile, at a second of CPU each. */
const UNSEEN_UI = "WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess";

export function launchOptions(flags: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: [`--disable-features=${UNSEEN_UI}`, ...flags] };
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
