import { expect, gameOf, pathFor, test } from "./fixtures";

const title = (page) => page.getByRole("heading", { level: 1 });

async function layOutGaia(app) {
  await app.page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.drawSeed(2027);
  await app.tap("Lay it out");
  await expect(title(app.page)).toHaveText("Map");
}

test("nothing in the walk changes the setup, and it ends with Done and We played this", async ({
  page,
  app,
}) => {
  await layOutGaia(app);
  const before = await app.history("gaia-project");
  await app.press(app.byId("target-4"));
  await expect(title(page)).toHaveText("Sector 02");
  await app.goToStep("Round boosters");
  expect((await app.pieces().first().locator("img").boundingBox()).width).toBeGreaterThanOrEqual(
    72
  );
  await app.press(app.pieces().first());
  await expect(app.dialog.getByRole("button")).toHaveCount(1);
  await app.tap("Close");

  await app.goToStep("3rd · Seat 2");
  await app.doubleTap(app.button("Next"));
  await expect(app.byId("step")).toContainText(/Darkanians.*one mine on an asteroid.*3 shuttles/s);
  expect(await app.history("gaia-project")).toEqual(before);
  await app.tap("We played this");
  await app.tap("Done");
  await expect(app.byId("played-count")).toHaveText("4");
});

test("its step outlasts a turn of the device, Back and a restart, but not an edit", async ({
  page,
  app,
}) => {
  await layOutGaia(app);
  await app.goToStep("Final scoring");
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(title(page)).toHaveText("Final scoring");
  await expect(app.button("Next")).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.reload();
  await app.back();
  await app.tap("Lay it out");
  await expect(title(page)).toHaveText("Final scoring");
  await app.back();
  await app.press(app.byId("sector-1"));
  await app.tap("Lay it out");
  await expect(title(page)).toHaveText("Map");
});

test("the screen is kept awake only while it is open, and a refusal shows nothing", async ({
  page,
  app,
}) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      if (window.isRefusing) throw new DOMException("Refused", "NotAllowedError");
      window.locks++;
      return { release: async () => window.locks-- };
    };
  });
  const locks = () => page.evaluate(() => window.locks);
  await page.goto(pathFor(gameOf("age-of-innovation")));
  await app.tap("Lay it out");
  await expect.poll(locks).toBe(1);
  await app.back();
  await expect.poll(locks).toBe(0);

  await page.evaluate(() => (window.isRefusing = true));
  await app.tap("Lay it out");
  await app.tap("Next");
  await expect(title(page)).toHaveText("Round scoring");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.back();
});
