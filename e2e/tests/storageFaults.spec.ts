import { expect, test } from "./fixtures";

async function useOnce(app) {
  await app.page.goto("/");
  await app.press(app.star("Scythe"));
  await app.openGame("scythe");
  await app.randomize();
  await app.back();
}

test("damaged entries cost nothing else", async ({ page, app }) => {
  await useOnce(app);
  await page.evaluate(() => {
    for (const key of ["state/3/game/scythe", "catalogue/1/game/tapestry", "pretend-store/1"])
      localStorage.setItem(key, '{"cut');
  });
  await page.reload();
  await expect(app.games.first()).toContainText("Scythe");
  await app.openGame("scythe");
  await app.randomize();
});

test("when storage cannot be read the app still draws, and the next launch has everything", async ({
  page,
  app,
}) => {
  await useOnce(app);
  const result = await app.result("scythe");
  await page.addInitScript(() => {
    if (!location.search) return;
    Storage.prototype.getItem = () => {
      throw new Error("Unreadable");
    };
  });
  await page.goto("/game/scythe?unreadable");
  await expect(page.getByRole("alert")).toContainText("couldn't be read");
  await app.randomize();

  await page.goto("/");
  await expect(app.games.first()).toContainText("Scythe");
  expect(await app.result("scythe")).toEqual(result);
});

test("when storage is full the result still shows, with a warning", async ({ page, app }) => {
  await useOnce(app);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", (localStorage.getItem("filler") ?? "") + "x".repeat(size));
      } catch {
        // Too much: try half.
      }
    }
  });
  await app.openGame("gaia-project");
  await app.randomize();
  await expect(page.getByRole("alert")).toContainText("storage may be full");

  await page.evaluate(() => localStorage.removeItem("filler"));
  await app.tap("Retry");
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(await app.result("gaia-project")).toMatchObject({ gameId: "gaia-project" });
});

test("the full-screen ad does not say that an unsaved setup is saved", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await expect(app.banner).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Full");
    };
  });
  for (let draw = 1; draw <= 5; draw++) await app.randomize();
  await expect(app.interstitial).toContainText("Your setup is waiting");
});
