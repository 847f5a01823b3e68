import type { Page } from "@playwright/test";

/** Opens Home, and waits for the covers and fonts that follow its first paint. */
export async function visitHome(page: Page, serverUrl: string): Promise<void> {
  await page.goto(serverUrl);
  await page.waitForFunction(() => {
    const rows = [...document.querySelectorAll('[data-testid^="game-"]')];
    const hasCovers = rows.length > 0 && rows.every((row) => row.querySelector("img")?.complete);
    return hasCovers && document.fonts.status === "loaded";
  });
  // Time for any request that the page should not make.
  await page.waitForTimeout(500);
}
