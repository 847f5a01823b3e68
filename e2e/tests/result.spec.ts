import { expect, fixtureGames, test } from "./fixtures";

const MAX_HEIGHTS = {
  "gaia-project": 3000,
  "age-of-innovation": 2800,
  "lost-ruins-of-arnak": 1000,
  scythe: 1000,
};

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

/** Mounts every row by scrolling to the end, and measures from the result's top. */
function heightOfResult(app) {
  return app.byId("list").evaluate(async (list) => {
    while (list.scrollTop + list.clientHeight < list.scrollHeight - 1) {
      list.scrollTop += 400;
      await new Promise((resolve) => setTimeout(resolve, 60));
    }
    const result = list.querySelector('[data-testid="result"]');
    return list.getBoundingClientRect().bottom - result.getBoundingClientRect().top;
  });
}

for (const { id } of fixtureGames()) {
  test(`${id} for four shows every seat at once, and is short`, async ({ page, app }) => {
    await page.goto(`/game/${id}`);
    await app.setPlayers(4);
    for (const seed of id in MAX_HEIGHTS ? [5, 26, 2027] : [5]) {
      await app.drawSeed(seed);
      for (const seat of [1, 2, 3, 4])
        await expect(app.byId(`seat-${seat}`)).toBeInViewport({ ratio: 1 });
      if (id === "gaia-project") await expect(app.byId("map")).toBeInViewport({ ratio: 1 });
      expect(await heightOfResult(app)).toBeLessThanOrEqual(MAX_HEIGHTS[id] ?? 2000);
    }
    const { turnOrder = [1, 2, 3, 4] } = await app.result(id);
    await expect(app.byId(/^seat-/)).toContainText(turnOrder.map((seat) => `Seat ${seat}`));
  });
}

test("only rows near the view are mounted, and a chip, a redraw and Undo keep the reader's place", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.drawSeed(5);
  await expect(app.pieces("roundBooster")).toHaveCount(0);
  await app.tap("Round boosters");
  const heading = page.getByRole("heading", { name: "Round boosters" });
  const place = await topOf(heading);
  expect(place).toBeLessThan(140);
  await expect(app.pieces("standardTech")).toHaveCount(0);

  await app.press(app.pieces("roundBooster").first());
  await app.tap("Redraw");
  await expect(
    app.pieces("roundBooster").first().getByRole("img", { name: "Just redrawn" })
  ).toBeVisible();
  expect(await topOf(heading)).toBe(place);
  await app.tap("Undo");
  await expect(app.text("Undone: the redraw")).toBeVisible();
  expect(await topOf(heading)).toBe(place);

  // Rows above are measured only now, which must not move what is in view.
  await app.byId("list").evaluate((list) => (list.scrollTop -= 100));
  await expect(app.pieces("roundScoring").last()).toBeVisible();
  expect(await topOf(heading)).toBeCloseTo(place + 100, -1);
});

for (const [width, height] of [
  [820, 1180],
  [1280, 720],
]) {
  test(`at ${width} wide the map fits the view beside the tiles, with six tracks abreast`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width, height });
    await page.goto("/game/gaia-project");
    await app.setPlayers(4);
    await app.randomize();
    await expect(app.byId("map")).toBeInViewport({ ratio: 1 });
    const map = await app.byId("map").boundingBox();
    expect((await app.byId("seat-1").boundingBox()).x).toBeGreaterThan(map.x + map.width);
    const tracks = await app.pieces("advancedTech").all();
    expect(new Set(await Promise.all(tracks.slice(0, 6).map(topOf))).size).toBe(1);
  });
}

test("in Korean a printed English name stands under the Korean one", async ({ page, app }) => {
  await page.goto("/game/unmatched");
  await app.drawSeed(5);
  const name = await app.pieces("battlefield").locator("[dir]").first().textContent();
  await page.evaluate(() => (localStorage["state/1/language"] = '"ko"'));
  await page.reload();
  await app.showAll();
  expect((await app.pieces("battlefield").innerText()).split("\n").slice(0, 2)).toEqual([
    expect.stringMatching(/[가-힣]/),
    name,
  ]);
});
