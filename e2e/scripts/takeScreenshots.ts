import { type BrowserContextOptions, chromium, type Page } from "@playwright/test";
import { launchOptions, PHONE } from "../support/chromium";
import { fromRoot } from "../support/paths";
import { startRealServer } from "../support/realServer";

const server = await startRealServer();
const browser = await chromium.launch(launchOptions());

async function capture(
  name: string,
  options: BrowserContextOptions,
  prepare: (page: Page) => Promise<void>
): Promise<void> {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, ...options });
  await page.goto(server.url);
  await prepare(page);
  await page.waitForTimeout(1000);
  await page.evaluate("document.activeElement.blur()");
  await page.screenshot({ path: fromRoot(`docs/images/${name}.png`) });
}

async function draw(
  page: Page,
  gameId: string,
  extraPlayers: number,
  names: string[] = []
): Promise<void> {
  await page.getByTestId(`game-${gameId}`).click();
  await page
    .getByRole("button", { name: /More players|인원 늘리기/ })
    .click({ clickCount: extraPlayers });
  if (names.length > 0) await page.getByRole("button", { name: "Names" }).click();
  for (const [index, name] of names.entries()) {
    await page.getByRole("dialog").getByRole("textbox").nth(index).fill(name);
    await page.keyboard.press("Enter");
  }
  await page.getByRole("button", { name: /Use a seed|시드 입력/ }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("2027");
  await page.keyboard.press("Enter");
}

try {
  await capture("home", {}, async (page) => {
    await page.getByRole("checkbox", { name: "Gaia" }).tap();
    await page.getByText("is now in Favorites").waitFor({ state: "hidden" });
  });
  await capture("gaia-project", { colorScheme: "dark" }, (page) =>
    draw(page, "gaia-project", 2, ["Ana", "Ben", "Chloé", "Minjun"])
  );
  await capture("lay-it-out", { colorScheme: "dark" }, async (page) => {
    await draw(page, "gaia-project", 2);
    for (const name of ["Lay it out", "All steps", "Standard tech"])
      await page.getByRole("button", { name, exact: true }).last().press("Enter");
  });
  await capture("arnak-korean", { locale: "ko-KR" }, (page) =>
    draw(page, "lost-ruins-of-arnak", 1)
  );
} finally {
  await browser.close();
  server.close();
}
