import { expect, test, topOf } from "./fixtures";

async function drawForFour(app, gameId) {
  await app.page.goto(`/game/${gameId}`);
  await app.setPlayers(4);
  await app.drawSeed(5);
  await expect(app.byId("seed")).toBeInViewport();
}

test("rows mount as the reader nears them, stay through an edit, and go with a new draw", async ({
  page,
  app,
}) => {
  await drawForFour(app, "gaia-project");
  await expect(app.pieces("roundBooster")).toHaveCount(0);
  await app.readToEnd();
  await app.tap("Round boosters");
  const heading = page.getByRole("heading", { name: "Round boosters" });
  const place = await topOf(heading);

  await app.edit(app.pieces("roundBooster").first(), "Redraw");
  await expect(
    app.pieces("roundBooster").first().getByRole("img", { name: "Just changed" })
  ).toBeVisible();
  expect(await topOf(heading)).toBe(place);
  await app.tap("Undo");
  await expect(app.text("Undone: the redraw")).toBeVisible();
  expect(await topOf(heading)).toBe(place);

  await app.randomize();
  await expect(app.byId("seed")).toBeInViewport();
  await expect(app.pieces("roundBooster")).toHaveCount(0);
});

for (const gameId of ["gaia-project", "age-of-innovation"]) {
  test(`every chip of ${gameId} lands on its section and marks it, and opened notes stay open`, async ({
    page,
    app,
  }) => {
    await drawForFour(app, gameId);
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, 40);
    const bar = page.getByRole("navigation", { name: "Jump to" });
    await expect(bar).toBeVisible();
    const folds = app.button(/setup notes$/);
    const hasFold = (await folds.count()) > 0;
    if (hasFold) await app.press(folds.first());

    const [, ...titles] = await bar.getByRole("button").allTextContents();
    expect(titles.length).toBeGreaterThan(3);
    for (const name of [...titles.toReversed(), ...titles]) {
      const chip = bar.getByRole("button", { name, exact: true });
      await chip.press("Enter");
      await expect(chip).toHaveAttribute("aria-current", "true");
      const heading = page.getByRole("heading", { name, exact: true });
      expect((await topOf(heading)) - (await topOf(bar))).toBeCloseTo(55, -1);
    }
    await expect(folds.and(page.locator('[aria-expanded="true"]'))).toHaveCount(Number(hasFold));
  });
}

test("at a reading pace no frame has a gap, and the app issues no scroll", async ({ app }) => {
  await drawForFour(app, "gaia-project");
  const seen = await app.byId("list").evaluate(async (list) => {
    const seen = { scrollsIssued: 0, gaps: 0, moves: 0 };
    list.scroll = list.scrollTo = () => seen.scrollsIssued++;
    const endOfRows = () => list.firstChild.lastChild.getBoundingClientRect().top;
    for (const step of [...Array(150).fill(12), ...Array(40).fill(-40)]) {
      const wanted = list.scrollTop + step;
      list.scrollTop = wanted;
      await new Promise(requestAnimationFrame);
      if (endOfRows() < list.getBoundingClientRect().bottom) seen.gaps++;
      if (Math.abs(list.scrollTop - wanted) > 1) seen.moves++;
    }
    return seen;
  });
  expect(seen).toEqual({ scrollsIssued: 0, gaps: 0, moves: 0 });
});

test("printing gives the whole result on white, without the controls or the ad", async ({
  page,
  app,
}) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await drawForFour(app, "gaia-project");
  const pages = String(await page.pdf({ format: "A4" })).match(/\/Type \/Page\b/g);
  expect(pages.length).toBeGreaterThanOrEqual(3);

  await page.emulateMedia({ media: "print" });
  const last = page.getByRole("heading", { name: "Terraforming order" });
  await expect(last).toHaveCSS("color", /rgb\(\d\d?, \d\d?, \d\d?\)/);
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(255, 255, 255)");
  expect(await page.evaluate(() => document.body.scrollHeight)).toBeGreaterThan(await topOf(last));
  await expect(
    app.banner.or(app.byId("player-count")).or(app.button(/Randomize|Redraw|Lay it out/))
  ).toHaveCount(0);

  await page.emulateMedia({ media: "screen" });
  await expect(app.button("Randomize")).toBeInViewport();
});
