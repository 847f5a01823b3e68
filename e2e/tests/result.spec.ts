import ko from "../../frontend/src/i18n/ko.json" with { type: "json" };
import { expect, fixtureGames, gameOf, pathFor, test, topOf } from "./fixtures";

const MAX_HEIGHTS = {
  "gaia-project": 3000,
  "age-of-innovation": 2800,
  "lost-ruins-of-arnak": 1000,
  scythe: 1000,
};

async function heightOfResult(app) {
  await app.readToEnd();
  const list = await app.byId("list").boundingBox();
  return list.y + list.height - (await topOf(app.byId("result")));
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

for (const [locale, strings] of [
  ["en-US", undefined],
  ["ko-KR", ko],
]) {
  test.describe(`${locale}, on a small phone`, () => {
    test.use({ locale, viewport: { width: 375, height: 667 } });
    test("the map shrinks, so that it and its controls are in the first screenful", async ({
      page,
      app,
    }) => {
      app.strings = strings ?? app.strings;
      await page.goto("/game/gaia-project");
      await app.setPlayers(4);
      await app.drawSeed(5);
      for (const part of [app.byId("seats"), app.byId("map"), app.button(app.strings.walk.open)])
        await expect(part).toBeInViewport({ ratio: 0.99 });
    });

    test("columns are equal, and the same on every seed", async ({ page, app }) => {
      for (const seed of [1, 2, 3]) {
        await page.goto(pathFor(gameOf("gaia-project"), { playerCount: 4 }, seed));
        await app.readToEnd();
        const widths = await app
          .pieces("(standardTech|roundScoring)")
          .evaluateAll((cells) =>
            cells.map((cell) => Math.round(cell.getBoundingClientRect().width))
          );
        expect(widths).toEqual(Array(15).fill(111));
      }
    });
  });
}

test("a pool to pick from, and the Automa, stand in the first screenful", async ({ page, app }) => {
  const gaia = gameOf("gaia-project");
  for (const [path, key] of [
    [pathFor(gaia, { playerCount: 4, options: { factions: "pool" } }), "factionPool"],
    [pathFor(gaia, { playerCount: 1 }), "automa"],
    [pathFor(gameOf("age-of-innovation"), { playerCount: 5 }), "faction"],
  ]) {
    await page.goto(path);
    await expect(app.pieces(key).last()).toBeInViewport({ ratio: 1 });
  }
});

test("a saved result under a screenful of controls shows that it is there", async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await page.goto("/game/spirit-island");
  await app.randomize();
  await page.reload();
  await app.tap("Your setup");
  await expect(app.byId("seat-1")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Your setup")).toHaveCount(0);
});

test("a short result lands with no control in view", async ({ page, app }) => {
  await page.goto("/game/dice-throne");
  await app.randomize();
  await expect.poll(() => topOf(app.byId("result"))).toBe(await topOf(app.byId("list")));
});

test("a sheet's buttons lie clear of Randomize, and a toast of any notice", async ({
  page,
  app,
}) => {
  await page.goto("/game/dice-throne");
  await app.randomize();
  const bottomOf = async (part) => (await topOf(part)) + (await part.boundingBox()).height;
  const randomizeTop = await topOf(app.button("Randomize"));
  await app.press(app.pieces().first());
  expect(await bottomOf(app.dialog.getByRole("button").last())).toBeLessThan(randomizeTop);
  await app.tap("Close");
  await app.tap("None");
  await app.tap("Share");
  await expect(app.text("Link copied")).toBeVisible();
  expect(await bottomOf(app.text("Link copied"))).toBeLessThan(
    await topOf(page.getByRole("alert"))
  );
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
